.stopNumber {
  display: grid;
  flex: none;
  place-items: center;
  min-width: 26px;
  height: 26px;
  padding-inline: 3px;
  border-radius: 999px;
  background: var(--color-status-stopped);
  color: var(--color-background);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}

.endpointRing {
  display: block;
  width: 16px;
  height: 16px;
  border: 4px solid var(--color-text-primary);
  border-radius: 50%;
  background: var(--color-background);
}

.endpointRing[data-type='end'] {
  border-color: var(--color-accent-text);
}
