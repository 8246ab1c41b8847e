/* The button is larger than its dot, so that it is easy to grab. */
.handle {
  display: grid;
  place-items: center;
  width: 28px;
  height: 28px;
  border-radius: 50%;
  cursor: move;
  touch-action: none;
}

.handle::before {
  box-sizing: border-box;
  width: 16px;
  height: 16px;
  border: 3px solid var(--color-accent-text);
  border-radius: 50%;
  background: var(--mantine-color-white);
  box-shadow: var(--shadow-overlay);
  content: '';
  transition: scale 120ms;
}

.handle:hover::before {
  scale: 1.25;
}

.handle[data-insertion='true'] {
  cursor: copy;
}

.handle[data-insertion='true']::before {
  width: 10px;
  height: 10px;
  border-width: 2px;
  background: var(--color-background);
}
