.table {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
  font-size: 0.875rem;
  text-align: left;

  th {
    color: var(--color-secondary);
    font-size: var(--mantine-font-size-xs);
    font-weight: 600;
  }

  th,
  td {
    padding-inline: var(--mantine-spacing-md) 0;
  }

  td {
    padding-block: var(--mantine-spacing-xs);
    border-top: 1px solid var(--color-card-border);
  }

  tbody tr:hover {
    background: var(--color-tint-light);
  }
}

.boothColumn {
  width: 7.5rem;
}

.subjects {
  width: 24%;
  overflow: hidden;
  color: var(--color-secondary);
  text-overflow: ellipsis;
  white-space: nowrap;

  @media (width < 64rem) {
    display: none;
  }
}

.table .actions {
  width: 14.5rem;
  padding-inline: 0 var(--mantine-spacing-xs);
  text-align: right;
  white-space: nowrap;
}

.table th.actions {
  padding-right: calc(var(--mantine-spacing-xs) + var(--mantine-spacing-sm));
}

.identity {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  overflow-wrap: anywhere;
}

.name {
  color: var(--color-heading);
  font-size: var(--mantine-font-size-md);
  font-weight: 600;
  line-height: 1.3;

  [data-withdrawn='true'] & {
    color: var(--color-secondary);
    text-decoration: line-through;
  }
}

.detail {
  color: var(--color-secondary);
  font-size: var(--mantine-font-size-sm);
}

.booth {
  color: var(--color-heading);
  font-family: var(--mantine-font-family-headings);
  font-weight: 700;
}

.sortButton,
.action {
  min-height: var(--touch-target);
  border: 0;
  background: none;
  font: inherit;
  cursor: pointer;

  &:focus-visible {
    outline: 2px solid var(--color-primary);
    outline-offset: -2px;
  }
}

.sortButton {
  display: flex;
  align-items: center;
  gap: 0.25rem;
  padding: 0;
  color: inherit;
}

.action {
  padding-inline: var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-pill);
  color: var(--color-primary);
  font-weight: 600;

  &:hover,
  &:active {
    background: var(--color-tint);
  }

  &:disabled {
    opacity: 0.5;
    cursor: progress;
  }
}
