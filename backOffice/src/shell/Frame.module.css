.frame {
  display: flex;
  align-items: flex-start;
}

.sidebar {
  position: sticky;
  top: 0.75rem;
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 2px;
  width: 14rem;
  height: calc(100dvh - 1.5rem);
  margin: 0.75rem 0 0.75rem 0.75rem;
  padding: 0.75rem;
  overflow-y: auto;
  border: 1px solid var(--color-card-border);
  border-radius: var(--mantine-radius-xl);
  background: var(--color-surface);
  box-shadow: var(--mantine-shadow-sm);
}

.brand {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  padding: 0.375rem 0.375rem 1rem;
}

.brandName {
  color: var(--color-heading);
  font: 800 1.0625rem / 1.2 var(--mantine-font-family-headings);
}

.brandName small {
  display: block;
  color: var(--color-secondary);
  font: 400 var(--mantine-font-size-xs) var(--mantine-font-family);
}

.link {
  display: flex;
  flex: none;
  align-items: center;
  gap: 0.75rem;
  min-height: var(--touch-target);
  padding-inline: 1rem;
  border-radius: var(--mantine-radius-pill);
  color: var(--color-secondary);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}

.link:hover {
  background: var(--color-neutral-background);
}

.link[aria-current='page'] {
  background: var(--color-tint);
  color: var(--color-primary);
}

.divider {
  margin: 0.5rem 1rem;
  border: 0;
  border-top: 1px solid var(--color-card-border);
}

.main {
  flex: 1;
  min-width: 0;
  max-width: 90rem;
  margin-inline: auto;
  padding: 1.75rem 2rem 2rem;
}

@media (max-width: 70em) {
  .sidebar {
    width: 5.75rem;
    padding-inline: 0.375rem;
  }

  .brand {
    justify-content: center;
  }

  .brandName {
    display: none;
  }

  .link {
    flex-direction: column;
    justify-content: center;
    gap: 0.125rem;
    min-height: 3.5rem;
    padding-inline: 0;
    border-radius: var(--mantine-radius-lg);
    font-size: 0.6875rem;
  }

  .main {
    padding-inline: 1.25rem;
  }
}

@media print {
  .frame {
    display: block;
  }

  .main {
    padding: 0;
  }
}
