.rail {
  display: flex;
  flex: none;
  flex-direction: column;
  align-items: center;
  width: 4.5rem;
  padding-block: 14px var(--mantine-spacing-lg);
  overflow: hidden auto;
  border-right: 1px solid var(--color-border);
  scrollbar-width: none;
}

.mainItems {
  flex: 1;
  width: 100%;
  margin-top: var(--mantine-spacing-md);
}

.link {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 1px;
  align-items: center;
  width: 100%;
  padding: 7px 2px;
  border-radius: var(--mantine-radius-lg);
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
  font-weight: 500;
  text-decoration: none;
  outline-offset: -3px;
}

.icon {
  display: grid;
  place-items: center;
  width: 48px;
  height: 32px;
  border-radius: 999px;
  transition: background-color 120ms;
}

.label {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.badge {
  position: absolute;
  top: 2px;
  left: calc(50% + 4px);
  display: flex;
}

.link:hover {
  color: var(--color-text-primary);
}

.link:is(:hover, :global(.pending)) .icon {
  background: var(--color-surface-raised);
}

.link[aria-current] {
  color: var(--color-accent-text);
  font-weight: 600;
}

.link[aria-current] .icon {
  background: var(--color-accent-subtle);
}
