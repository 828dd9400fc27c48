.figures {
  display: flex;
  flex-wrap: wrap;
  gap: var(--mantine-spacing-sm);
}

.figures > * {
  flex: 1 1 9rem;
}

/* Five or six figures make two even rows where one row is too narrow. */
@media (max-width: 72em) {
  .figures:has(> :nth-child(5)) > * {
    flex-basis: 30%;
  }
}
