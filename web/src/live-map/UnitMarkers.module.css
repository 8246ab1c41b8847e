.marker {
  padding: 0;
  border: 0;
  border-radius: 999px;
  background: none;
  box-shadow: 0 2px 6px rgb(0 0 0 / 30%);
  outline-offset: 3px;
  cursor: pointer;
  transition: scale 120ms;
}

.marker:hover {
  scale: 1.08;
}

.cluster {
  composes: marker;
  padding: 3px;
}

.count {
  display: grid;
  place-items: center;
  min-width: 40px;
  height: 40px;
  padding-inline: 3px;
  border: 2px solid var(--color-background);
  border-radius: inherit;
  background: var(--color-text-primary) padding-box;
  color: var(--color-background);
  font-size: var(--mantine-font-size-md);
  font-weight: 600;
}

.marker[data-selected='true'] {
  box-shadow:
    0 0 0 2px var(--color-background),
    0 0 0 10px color-mix(in srgb, var(--color-accent) 35%, transparent);
}
