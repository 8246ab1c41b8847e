.steps {
  --marker-size: 18px;

  display: flex;
  margin: 0 calc(-1 * var(--mantine-spacing-sm));
  padding: var(--mantine-spacing-sm) 0 0;
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
}

.step {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  text-align: center;
}

/* The connector from the previous step. */
.step + .step::before {
  position: absolute;
  top: calc(var(--marker-size) / 2 - 1px);
  right: calc(50% + var(--marker-size) / 2);
  width: calc(100% - var(--marker-size));
  height: 2px;
  background: var(--step-color, var(--color-border));
  content: '';
}

.marker {
  display: grid;
  place-items: center;
  width: var(--marker-size);
  height: var(--marker-size);
  margin-bottom: var(--mantine-spacing-xs);
  border: 2px solid var(--step-color, var(--color-status-offline));
  border-radius: 50%;
  background: var(--step-color);
  color: var(--color-on-accent);
}

.step[data-reached='true'] {
  --step-color: var(--color-accent);
}

.step[aria-current] .label {
  color: var(--color-accent-text);
  font-weight: 600;
}

.step[data-state='cancelled'] {
  --step-color: var(--color-danger);
}

.step[data-state='cancelled'] .marker {
  color: var(--color-background);
}

.step[data-state='cancelled'] .label {
  color: var(--color-danger);
}
