.scrubber {
  position: relative;
  margin: var(--mantine-spacing-md) var(--mantine-spacing-md) 0 48px;
  padding: 28px 0 32px;
  cursor: pointer;
  touch-action: none;
  user-select: none;
}

/* The thumb shows the focus instead. */
.scrubber[role]:focus-visible {
  outline: none;
}

.progress {
  height: 6px;
  margin-top: 15px;
  border-radius: 999px;
  background: linear-gradient(
    to right,
    var(--color-accent-text) var(--progress),
    var(--color-border) 0
  );
}

.playhead {
  position: absolute;
  top: 0;
  bottom: 25px;
  left: calc(var(--progress) - 1px);
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: space-between;
  width: 2px;
  background: var(--color-text-primary);
}

.time {
  /* Leans inwards at both ends, clear of the axis labels. */
  translate: calc((50% - var(--progress)) * 0.75);
  padding: 2px var(--mantine-spacing-sm);
  border-radius: 999px;
  background: var(--color-text-primary);
  color: var(--color-background);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  white-space: nowrap;
}

.thumb {
  width: 20px;
  height: 20px;
  border: 2.5px solid var(--color-text-primary);
  border-radius: 50%;
  background: var(--color-background);
}

.scrubber:focus-visible .thumb {
  outline: 2px solid var(--color-accent-text);
  outline-offset: 2px;
}
