.text {
  min-width: 9.5rem;
  overflow-wrap: anywhere;
}

.figure {
  white-space: nowrap;
}

.figure[data-empty='true'] {
  color: var(--color-text-secondary);
}

@media (width < 1000px) {
  .table :is(th, td):not(:first-child) {
    padding-inline: var(--mantine-spacing-sm);
  }
}
