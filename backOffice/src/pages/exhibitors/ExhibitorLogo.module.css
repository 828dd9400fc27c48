.logo,
.placeholder {
  flex: none;
  width: var(--touch-target);
  height: var(--touch-target);
  border-radius: var(--mantine-radius-sm);
}

.logo {
  border: 1px solid var(--color-card-border);
  object-fit: contain;
}

.placeholder {
  display: grid;
  place-items: center;
  background: var(--color-neutral-background);
  color: var(--color-secondary);
}
