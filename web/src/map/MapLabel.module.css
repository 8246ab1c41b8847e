.label {
  position: absolute;
  max-width: 11rem;
  padding: 3px 9px;
  overflow: hidden;
  border-radius: 999px;
  background: var(--color-map-control);
  box-shadow: var(--shadow-overlay);
  color: var(--color-text-primary);
  font-size: var(--mantine-font-size-xs);
  font-weight: 500;
  line-height: 1.4;
  text-overflow: ellipsis;
  white-space: nowrap;
  pointer-events: none;
}

.label[data-side='bottom'] {
  top: calc(100% + 7px);
  left: 50%;
  translate: -50% 0;
}

.label[data-side='top'] {
  bottom: calc(100% + 7px);
  left: 50%;
  translate: -50% 0;
}

.label[data-side='right'] {
  top: 50%;
  left: calc(100% + 8px);
  translate: 0 -50%;
}

.label[data-side='left'] {
  top: 50%;
  right: calc(100% + 8px);
  translate: 0 -50%;
}

.label[data-tone='accent'] {
  background: var(--color-accent);
  color: var(--color-on-accent);
  font-weight: 600;
}

.label[data-tone='inverse'] {
  background: var(--color-text-primary);
  color: var(--color-background);
  font-weight: 600;
}
