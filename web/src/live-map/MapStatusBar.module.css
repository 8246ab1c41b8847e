.bar {
  position: absolute;
  top: var(--mantine-spacing-lg);
  left: var(--mantine-spacing-lg);
  display: flex;
  flex-wrap: wrap;
  gap: var(--mantine-spacing-sm);
}

.pill {
  display: flex;
  gap: var(--mantine-spacing-sm);
  align-items: center;
  min-height: 36px;
  padding-inline: var(--mantine-spacing-lg);
  border-radius: 999px;
  background: var(--color-map-control);
  box-shadow: var(--shadow-overlay);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
}

button.pill:hover {
  background: var(--color-border);
}

.dot {
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: var(--color-warning);
}

.dot[data-state='connected'] {
  background: var(--color-accent-text);
}
