.layout {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: var(--mantine-spacing-xl);
}

.fields {
  display: flex;
  flex: 1 1 17rem;
  flex-direction: column;
  gap: var(--mantine-spacing-md);
  min-width: 0;
}

.phone {
  flex: none;
  width: 20rem;
  overflow: hidden;
  border: 6px solid var(--color-inverse-surface);
  border-radius: 2.25rem;
  background:
    radial-gradient(20rem 16rem at top right, var(--gradient-top-right)),
    radial-gradient(20rem 16rem at bottom left, var(--gradient-bottom-left)),
    var(--color-surface);
}

.screen {
  height: 100%;
  padding: 1.5rem 1.125rem;
  overflow-y: auto;
  outline-offset: -3px;
  scrollbar-width: thin;
}
