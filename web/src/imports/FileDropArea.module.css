.area {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: var(--mantine-spacing-xs);
  align-items: center;
  padding: var(--mantine-spacing-xxl);
  border: 1px dashed var(--color-status-offline);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface);
  text-align: center;
}

.area:hover,
.area[data-drag-over='true'] {
  border-color: var(--color-accent-text);
}

.area[data-drag-over='true'] {
  background: var(--color-accent-subtle);
}

.area:has(:focus-visible) {
  outline: 2px solid var(--color-accent-text);
  outline-offset: 2px;
}

.input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
