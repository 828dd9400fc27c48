.example {
  overflow: hidden;
  font-size: var(--mantine-font-size-xs);
  text-overflow: ellipsis;
  white-space: nowrap;
}
