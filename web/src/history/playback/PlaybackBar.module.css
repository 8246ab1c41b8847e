.bar {
  padding: var(--mantine-spacing-lg) var(--mantine-spacing-xl)
    var(--mantine-spacing-md);
  border-top: 1px solid var(--color-border);
  container-type: inline-size;
}

.controls {
  display: flex;
  flex-wrap: wrap;
  gap: var(--mantine-spacing-sm) 20px;
  align-items: center;
  justify-content: space-between;
}

.readout {
  display: flex;
  flex: 1;
  gap: var(--mantine-spacing-lg);
  align-items: center;
  min-width: 0;
  min-height: 2.5rem;
}

@container (width < 680px) {
  .readout {
    flex-basis: 100%;
    order: 1;
  }
}
