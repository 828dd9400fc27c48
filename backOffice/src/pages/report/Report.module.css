.charts {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: var(--mantine-spacing-md);
  break-inside: avoid;
}

.chart {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0.5rem;
  margin: 0;
  padding: 0;

  li {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    gap: 0.125rem 0.75rem;
  }
}

.track {
  display: flex;
  grid-column: 1 / -1;
  height: 0.5rem;
  border-radius: var(--mantine-radius-pill);
  background: var(--color-neutral-background);

  span {
    border-radius: inherit;
  }
}

.table {
  font-variant-numeric: tabular-nums;

  tr {
    break-inside: avoid;
  }

  tr > :not(:first-child) {
    text-align: right;
  }

  tbody th {
    color: var(--color-heading);
    font-weight: 400;
    overflow-wrap: anywhere;
  }
}

@media print {
  .table :is(th, td) {
    padding-block: 0.25rem;
    font-size: var(--mantine-font-size-xs);
  }
}
