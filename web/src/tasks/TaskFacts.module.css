.facts {
  display: grid;
  gap: 0.35em;
}

.facts:empty {
  display: none;
}

.fact {
  display: flex;
  gap: 0.6em;
  color: var(--color-text-secondary);
  line-height: 1.5;
  overflow-wrap: anywhere;
}

.fact svg {
  margin-top: 0.2em;
}

.fact[data-tone='warning'] {
  color: var(--color-warning);
  font-weight: 500;
}

.fact[data-tone='danger'] {
  color: var(--color-danger);
  font-weight: 500;
}
