.region {
  position: fixed;
  inset: var(--mantine-spacing-sm) var(--mantine-spacing-md) auto;
  z-index: 450;
  display: flex;
  justify-content: center;
  pointer-events: none;
}

.notice {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-xs);
  max-width: 40rem;
  padding: 0.25rem 0.25rem 0.25rem var(--mantine-spacing-md);
  border-radius: var(--mantine-radius-xl);
  background: var(--color-inverse-surface);
  box-shadow: var(--mantine-shadow-md);
  color: var(--color-on-primary);
  pointer-events: auto;
}

.notice[data-error='true'] {
  background: var(--color-danger);
}
