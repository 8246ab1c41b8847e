.page {
  display: grid;
  flex: 1;
  grid-template:
    'controls map' auto
    'timeline map' minmax(0, 1fr)
    / var(--panel-width) minmax(0, 1fr);
  min-width: 0;
}

.controls {
  grid-area: controls;
  padding: 14px var(--mantine-spacing-lg) var(--mantine-spacing-lg);
  border-bottom: 1px solid var(--color-border);
}

.timeline {
  display: flex;
  grid-area: timeline;
  flex-direction: column;
  padding-top: var(--mantine-spacing-lg);
  overflow-y: auto;
}

.map {
  display: flex;
  grid-area: map;
  flex-direction: column;
  /* Puts the border where a ListPanel has it. */
  margin-left: -1px;
  border-left: 1px solid var(--color-border);
}
