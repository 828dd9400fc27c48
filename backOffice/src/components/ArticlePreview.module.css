.overline {
  color: var(--color-primary);
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.title {
  margin-block: 0.25rem 0.75rem;
  color: var(--color-heading);
  font: 800 1.5rem / 1.25 var(--mantine-font-family-headings);
  letter-spacing: -0.02em;
}

.body {
  font-size: 0.875rem;

  p,
  ul,
  ol,
  table {
    margin-block: 0.5rem;
  }

  ul,
  ol {
    padding-left: 1.25rem;
  }

  li::marker,
  u {
    color: var(--color-primary);
  }

  strong {
    color: var(--color-heading);
  }

  [data-heading] {
    margin-top: 1.125rem;
    color: var(--color-heading);
    font: 700 0.875rem / 1.3 var(--mantine-font-family-headings);
  }

  [data-heading='h1'],
  [data-heading='h2'] {
    font-size: 1.0625rem;
    font-weight: 800;
  }

  blockquote {
    margin: 0.5rem 0;
    padding: 0.125rem 0.875rem;
    border-left: 4px solid var(--color-accent);
    border-radius: var(--mantine-radius-sm);
    background: var(--color-tint-light);
  }

  pre {
    white-space: pre-wrap;
  }

  table {
    width: 100%;
    border-collapse: collapse;
  }

  th,
  td {
    padding: 0.25rem;
    border: 1px solid var(--color-field-border);
    text-align: left;
  }

  [data-image] {
    display: grid;
    place-items: center;
    aspect-ratio: 16 / 9;
    border-radius: var(--mantine-radius-md);
    background: var(--color-neutral-background);
    color: var(--color-secondary);
  }
}
