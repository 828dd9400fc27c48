.body {
  padding-bottom: 0;
}

.footer {
  position: sticky;
  bottom: 0;
  z-index: 5;
  padding-block: var(--mantine-spacing-lg);
  background: var(--color-surface);
}

/* A focused field and its error scroll clear of the footer. */
.body :is(input, select, textarea) {
  scroll-margin-block: 6rem 10rem;
}
