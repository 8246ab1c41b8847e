.badge {
  position: relative;
  display: inline-grid;
  flex: none;
  place-items: center;
  min-width: 1.25rem;
  height: 1.25rem;
  padding-inline: 5px;
  border-radius: 999px;
  background: var(--color-accent);
  color: var(--color-on-accent);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  line-height: 1;
}
