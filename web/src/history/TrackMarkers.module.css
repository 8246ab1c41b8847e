.marker {
  padding: 0;
  border: 2px solid var(--color-background);
  border-radius: 999px;
  background: var(--color-background);
  cursor: pointer;
}

.marker[data-active='true'] {
  box-shadow: 0 0 0 7px
    color-mix(in srgb, var(--color-status-stopped) 35%, transparent);
}

.cursor {
  display: flex;
  border: 2px solid var(--color-background);
  border-radius: 50%;
  box-shadow: 0 0 0 8px color-mix(in srgb, var(--color-accent) 32%, transparent);
}
