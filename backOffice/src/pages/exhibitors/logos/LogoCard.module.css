.preview {
  flex: none;
  width: 4rem;
  height: 4rem;
  border: 1px solid var(--color-card-border);
  border-radius: var(--mantine-radius-sm);
  object-fit: contain;
}
