/* Sizes inside are relative to the sheet's width, so the screen shows what is printed. */
.sheet {
  container-type: inline-size;
  max-width: 30rem;
  aspect-ratio: 8.5 / 11;
  margin-inline: auto;
  border-radius: var(--mantine-radius-lg);
  background:
    radial-gradient(90% 60% at top right, var(--gradient-top-right)),
    radial-gradient(90% 60% at bottom left, var(--gradient-bottom-left)),
    var(--color-surface);
  box-shadow: var(--mantine-shadow-md);
}

.content {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: space-between;
  gap: 2cqw;
  min-height: 129cqw;
  padding: 6cqw;
  font-size: 2.8cqw;
  text-align: center;
  overflow-wrap: anywhere;
}

.brand {
  display: flex;
  align-items: center;
  gap: 2cqw;
  color: var(--color-heading);
  font: 700 3.4cqw var(--mantine-font-family-headings);
}

.name {
  margin: 0 0 1.5cqw;
  color: var(--color-heading);
  font: 800 6.6cqw / 1.12 var(--mantine-font-family-headings);
  letter-spacing: -0.02em;
  text-wrap: balance;
}

.code {
  width: 46cqw;
  border: 0.8cqw solid var(--color-accent);
  border-radius: 5cqw;
  background: var(--color-surface);
}

.prompt {
  color: var(--color-primary);
  font: 800 5.2cqw var(--mantine-font-family-headings);
}

.benefits {
  display: flex;
  gap: 4cqw;
  margin: 0;
  padding: 0;
  font-weight: 600;
  line-height: 1.3;

  li {
    display: flex;
    flex: 1;
    flex-direction: column;
    align-items: center;
    gap: 1cqw;
  }

  span {
    color: var(--color-primary);
  }
}

@media print {
  .sheet {
    max-width: 7.3in;
    box-shadow: none;
  }
}
