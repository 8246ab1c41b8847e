.chips {
  display: flex;
  flex-wrap: wrap;
  gap: var(--mantine-spacing-xs);
}

.pair {
  display: flex;
  flex: auto;
  gap: inherit;
}

.chip {
  display: flex;
  flex: auto;
  gap: var(--mantine-spacing-xs);
  align-items: center;
  justify-content: center;
  min-height: 36px;
  padding-inline: var(--mantine-spacing-xs);
  border-radius: 999px;
  background: var(--color-surface);
  font-size: var(--mantine-font-size-xs);
}

.chip:hover {
  background: var(--color-border);
}

.chip[aria-pressed='true'] {
  background: var(--color-accent-subtle);
  box-shadow: inset 0 0 0 1.5px var(--color-accent-text);
}

@media (width < 1000px) {
  .pair,
  .chip {
    flex-basis: 100%;
  }
}
