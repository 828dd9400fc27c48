.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: start;
  gap: var(--mantine-spacing-lg);
}

.category {
  padding: 0.75rem 0.625rem 0.25rem;
  color: var(--color-secondary);
  font: 600 0.6875rem var(--mantine-font-family);
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.row {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  padding: 0.375rem 0.625rem;
  border-radius: var(--mantine-radius-md);
}

.row:hover {
  background: var(--color-neutral-background);
}

.row[aria-pressed='true'] {
  background: var(--color-tint);
}
