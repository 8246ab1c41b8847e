.entry {
  --line: 2px solid var(--color-accent-text);
  display: flex;
  gap: var(--mantine-spacing-md);
  align-items: center;
}

.entry:is([data-type='gap'], [data-type='break']) {
  --line: 2px dotted var(--color-status-offline);
}

.location {
  composes: entry;
  min-height: 3.375rem;
}

.location > :not(.axis) {
  padding-block: 6px;
}

.connector {
  composes: entry;
  min-height: 2rem;
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
}

.connector[data-active='true'] {
  color: var(--color-accent-text);
  font-weight: 600;
}

.axis {
  position: relative;
  display: flex;
  flex: none;
  align-items: center;
  align-self: stretch;
  justify-content: center;
  width: 26px;
  isolation: isolate;
}

.axis::before {
  content: '';
  position: absolute;
  inset-block: 0;
  z-index: -1;
  border-left: var(--line);
}

.entry[data-first='true'] .axis::before {
  top: 50%;
}

.entry[data-last='true'] .axis::before {
  bottom: 50%;
}

.connectorTitle {
  display: flex;
  flex: 1;
  gap: var(--mantine-spacing-sm);
  align-items: center;
}

.entry[data-type='gap'] .connectorTitle {
  color: var(--color-warning);
  font-weight: 500;
}

.detail {
  flex: none;
}
