.body {
  padding-bottom: 0;
}

.footer {
  position: sticky;
  bottom: 0;
  z-index: 5;
  margin: var(--mantine-spacing-md) calc(-1 * var(--mantine-spacing-xl)) 0;
  padding: var(--mantine-spacing-md) var(--mantine-spacing-xl);
  border-top: 1px solid var(--color-skeleton);
  background: var(--color-surface);
}

/* A focused field and its error scroll clear of the footer. */
.body :is(input, select, textarea) {
  scroll-margin-block: 6rem 10rem;
}
