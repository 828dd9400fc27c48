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
