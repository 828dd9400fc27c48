.card:hover {
  border-color: var(--color-accent);
}

.date {
  display: flex;
  flex: none;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  width: 4rem;
  height: 4.25rem;
  border-radius: var(--mantine-radius-md);
  background: var(--color-tint);
  color: var(--color-primary);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  text-transform: uppercase;
}

.date strong {
  font: 800 1.625rem / 1.1 var(--mantine-font-family-headings);
}
