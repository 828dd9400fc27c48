.page {
  display: flex;
  flex-direction: column;
  height: calc(100dvh - 5.25rem);
  min-height: 38rem;
}

.notices:not(:empty) {
  margin-bottom: var(--mantine-spacing-md);
}

.editor {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr) 19rem;
  gap: var(--mantine-spacing-md);
  min-height: 0;
}

.sidePanel {
  gap: var(--mantine-spacing-md);
  overflow-y: auto;
}

.canvasFrame {
  position: relative;
  flex: 1;
  min-height: 0;
  background: var(--color-neutral-background);
}

.surface,
.pins {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.surface {
  cursor: grab;
  outline-offset: -2px;
  touch-action: none;
}

.surface[data-is-pinning='true'] {
  cursor: crosshair;
}

.surface .viewport,
.surface .content {
  align-content: center;
  justify-content: center;
  width: 100%;
  height: 100%;
}

.content img {
  background: var(--color-surface);
}

.pins {
  pointer-events: none;
}

.surface:focus-visible .pins {
  outline: 2px solid var(--color-primary);
  outline-offset: -2px;
}

.loader {
  position: absolute;
  inset: 0;
  margin: auto;
}

.zoomButtons {
  position: absolute;
  right: 0.5rem;
  bottom: 0.5rem;
  display: grid;
  gap: 0.375rem;
}

.listPanel {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 0.5rem;
  min-height: 12rem;
}

.list {
  flex: 1 1 0;
  overflow-y: auto;
}

.list ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

.row {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  width: 100%;
  min-height: var(--touch-target);
  padding-inline: 0.625rem;
  border: 0;
  border-radius: var(--mantine-radius-md);
  background: none;
  color: var(--color-heading);
  font-size: 0.875rem;
  text-align: left;
  cursor: pointer;
  outline-offset: -2px;
}

.row:hover {
  background: var(--color-neutral-background);
}

.row[aria-pressed='true'] {
  background: var(--color-tint);
}

.row b {
  font-weight: 600;
}

.names {
  flex: 1;
  overflow: hidden;
  color: var(--color-secondary);
  text-overflow: ellipsis;
  white-space: nowrap;
}

.missing {
  flex: none;
  color: var(--color-warning);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}

.pageCard {
  padding: 0.75rem;
}

.pageCard[data-checked] {
  border-color: var(--color-accent);
  background: var(--color-tint-light);
}

.pageCard img {
  width: 100%;
  height: 9rem;
  border-radius: var(--mantine-radius-sm);
  background: var(--color-neutral-background);
  object-fit: contain;
}

@media (max-width: 60em) {
  .editor {
    grid-template: minmax(0, 1fr) 19rem / minmax(0, 1fr);
  }

  .editor .sidePanel {
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}
