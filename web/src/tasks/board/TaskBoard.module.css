.page {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--mantine-spacing-md);
  min-width: 0;
  padding: 14px var(--mantine-spacing-xl) 0;
}

.board {
  display: grid;
  flex: 1;
  grid: minmax(0, 1fr) / auto-flow minmax(10rem, 1fr);
  gap: var(--mantine-spacing-lg);
  min-height: 0;
  overflow-x: auto;
}

.column {
  display: flex;
  flex-direction: column;
  gap: var(--mantine-spacing-md);
}

.columnHeader {
  display: flex;
  gap: var(--mantine-spacing-sm);
  align-items: center;
  min-height: 40px;
  padding-inline: var(--mantine-spacing-xs);
  border-bottom: 1px solid var(--color-border);
  color: var(--color-text-secondary);
}

.cards {
  display: flex;
  flex-direction: column;
  gap: var(--mantine-spacing-sm);
  padding-bottom: var(--mantine-spacing-xl);
  overflow-y: auto;
}

.emptyColumn {
  padding: var(--mantine-spacing-xl) var(--mantine-spacing-lg);
  border: 1px dashed var(--color-border);
  border-radius: var(--mantine-radius-lg);
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
  text-align: center;
}

@media (width < 1000px) {
  .board {
    gap: var(--mantine-spacing-sm);
  }

  .cardTime {
    display: none;
  }
}
