.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 21rem;
  align-items: start;
  gap: var(--mantine-spacing-md);
}

.row {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  margin-inline: -0.625rem;
  padding: 0.625rem;
  border-radius: var(--mantine-radius-md);
}

.row:hover {
  background: var(--color-tint-light);
}

@media (max-width: 62em) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}
