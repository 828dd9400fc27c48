/* Keeps a focused field clear of a sticky row of buttons. */
html,
.mantine-Modal-content {
  scroll-padding-block: 6rem;
}

body {
  min-height: 100vh;
  background:
    radial-gradient(70rem 36rem at top right, var(--gradient-top-right)) fixed,
    radial-gradient(60rem 36rem at bottom left, var(--gradient-bottom-left))
      fixed,
    var(--color-surface);
  overflow-wrap: break-word;
}

.mantine-Title-root {
  color: var(--color-heading);
}

.mantine-Button-root {
  --button-height-md: var(--touch-target);
}

.mantine-Input-wrapper {
  --input-height-md: var(--touch-target);
}

.mantine-Input-input {
  color: var(--color-heading);
}

.mantine-InputWrapper-label {
  color: var(--color-heading);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
}

.mantine-Card-root {
  border-color: var(--color-card-border);
}

.mantine-Switch-input:not(:checked) + .mantine-Switch-track {
  background: var(--color-control-border);
}

.mantine-Checkbox-input:not(:checked, [data-indeterminate]),
.mantine-Radio-radio:not(:checked) {
  border-color: var(--color-control-border);
}

.mantine-SegmentedControl-root {
  border: 1px solid var(--color-field-border);
  background: var(--color-surface);
}

.mantine-SegmentedControl-label {
  padding: 0.4375rem 1rem;
  font-size: 0.875rem;
  line-height: 1.25rem;
}

.mantine-Menu-item {
  min-height: var(--touch-target);
  font-size: var(--mantine-font-size-md);
}

.mantine-Modal-overlay,
.mantine-Drawer-overlay {
  background: var(--color-backdrop);
}

.mantine-Modal-header {
  padding-block: var(--mantine-spacing-lg) var(--mantine-spacing-xs);
}

.mantine-Modal-title,
.mantine-Drawer-title {
  color: var(--color-heading);
  font: 700 1.25rem / 1.3 var(--mantine-font-family-headings);
  overflow-wrap: anywhere;
}

.mantine-Table-table {
  font-size: 0.875rem;
}

.mantine-Table-thead .mantine-Table-th {
  color: var(--color-secondary);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}

@media print {
  body {
    min-height: 0;
    background: none;
    print-color-adjust: exact;
  }

  [data-screen-only] {
    display: none !important;
  }

  .mantine-Card-root {
    overflow: visible;
    box-shadow: none;
  }
}
