.dropzone {
  border: 1.5px dashed var(--color-control-border);
  border-radius: var(--mantine-radius-lg);
}

.dropzone:hover,
.dropzone[data-accept] {
  border-color: var(--color-accent);
  background: var(--color-tint-light);
}
