/* A circle with one square corner, rotated so that the corner is on the point. */
.pin {
  position: absolute;
  bottom: 6px;
  left: -16px;
  display: grid;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 50% 50% 2px;
  background: var(--color-text-primary);
  color: var(--color-background);
  rotate: 45deg;
  pointer-events: none;
}

.pin > svg {
  rotate: -45deg;
}
