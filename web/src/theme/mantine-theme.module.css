.badge {
  --badge-height-md: 1.5rem;
  font-size: var(--mantine-font-size-xs);
  font-weight: 500;
  letter-spacing: 0;
  text-transform: none;
}

.button {
  --button-height-sm: 2.375rem;
  --button-height-md: 3rem;
}

.buttonIcon[data-position='left'] {
  margin-inline-end: 6px;
}

.card {
  /* The default button's usual fill is too close to the card's. */
  --mantine-color-default: var(--color-border);
  --mantine-color-default-hover: color-mix(
    in srgb,
    var(--color-border) 92%,
    var(--color-text-primary)
  );
  background: var(--color-surface);
}

.choiceInput:not(:checked, :disabled, [data-indeterminate]) {
  border-color: var(--color-status-offline);
}

.input {
  --input-height-sm: 2.5rem;
  --input-height-md: 3rem;
  --input-bd-focus: var(--color-accent-text);
}

.inputLabel {
  margin-bottom: var(--mantine-spacing-xs);
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
}

.inputDescription {
  margin-top: var(--mantine-spacing-xs);
  line-height: 1.35;
}

.key {
  min-width: 20px;
  padding: 0;
  border: 1px solid color-mix(in srgb, currentColor 45%, transparent);
  background: none;
  color: var(--color-text-secondary);
  font: var(--mantine-font-size-xs) / 18px var(--mantine-font-family);
}

.menu {
  padding: 6px;
}

.menuItem {
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  border-radius: var(--mantine-radius-md);
}

.menuIcon[data-position='left'] {
  margin-inline-end: 10px;
}

.backdrop {
  background: var(--color-backdrop);
}

.dialog {
  border: 1px solid var(--color-border);
  background: var(--color-overlay);
}

.dialogHeader {
  align-items: flex-start;
  gap: var(--mantine-spacing-sm);
  padding-bottom: var(--mantine-spacing-md);
  background: var(--color-overlay);
}

.dialogTitle {
  font-size: var(--mantine-font-size-lg);
  font-weight: 600;
  line-height: 1.35;
  overflow-wrap: anywhere;
}

.segmentIndicator {
  background: var(--color-selected-segment);
}

.segmentLabel {
  padding: 4px var(--mantine-spacing-md);
  font-weight: 500;
}

.segmentLabel[data-active] {
  font-weight: 600;
}

/* Translucent, so that it is equally visible on the page, a card and a dialog. */
.skeleton {
  background: color-mix(in srgb, var(--color-text-primary) 13%, transparent);
}

.skeleton::before,
.skeleton::after {
  content: none;
}

@media (prefers-reduced-motion: no-preference) {
  .skeleton {
    animation: pulse 1.5s ease-in-out infinite;
  }
}

@keyframes pulse {
  50% {
    opacity: 0.55;
  }
}

input:not(:checked) + .switchTrack {
  --switch-thumb-bg: var(--color-status-offline);
  background: none;
  box-shadow: inset 0 0 0 1.5px var(--color-status-offline);
}

input:not(:checked) + .switchTrack > * {
  scale: 0.8;
}
