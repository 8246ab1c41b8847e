.listbox {
  flex: 1 1 0;
  min-height: 8rem;
  overflow-y: auto;
}

/* The active row shows the focus instead. */
.listbox[role]:focus-visible {
  outline: none;
}

.option {
  position: absolute;
  inset-inline: var(--mantine-spacing-sm);
  cursor: pointer;
}

.heading {
  padding: var(--mantine-spacing-sm);
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}

.row {
  padding-inline: var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-md);
}

.row:hover {
  background: var(--color-surface);
}

.option[aria-selected='true'] .row {
  background: var(--color-accent-subtle);
}

.listbox:focus-visible .option[data-active='true'] .row {
  outline: 2px solid var(--color-accent-text);
  outline-offset: -2px;
}
