.text {
  display: grid;
  flex: 1;
  min-width: 0;
  text-align: start;
  overflow-wrap: anywhere;
}

.text[data-wrapped='false'] > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.title {
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
}

.subtitle {
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
  line-height: 1.55;
}
