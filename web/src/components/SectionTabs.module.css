.tabs {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  column-gap: var(--mantine-spacing-xl);
  box-shadow: inset 0 -1px var(--color-border);
}

.tab {
  display: flex;
  gap: 6px;
  align-items: center;
  min-height: 44px;
  border-bottom: 2px solid transparent;
  color: var(--color-text-secondary);
  font-weight: 500;
  text-decoration: none;
  white-space: nowrap;
  outline-offset: -2px;
}

.tab:is(:hover, [aria-current]) {
  color: var(--color-text-primary);
}

.tab[aria-current] {
  border-color: var(--color-accent-text);
}

@media (width < 1000px) {
  .tabs {
    column-gap: var(--mantine-spacing-lg);
  }
}
