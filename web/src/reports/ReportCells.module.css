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
