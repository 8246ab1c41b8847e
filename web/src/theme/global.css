/* The --color-* variables of the design tokens come from css-variables.ts. */
:root[data-mantine-color-scheme='dark'] {
  --color-overlay: var(--color-surface);
  --color-map-control: var(--color-surface-raised);
  --color-selected-segment: var(--color-border);
  --shadow-overlay: 0 0 0 1px var(--color-border), 0 4px 14px rgb(0 0 0 / 45%);
}

:root[data-mantine-color-scheme='light'] {
  --color-overlay: var(--color-background);
  --color-map-control: var(--color-background);
  --color-selected-segment: var(--color-background);
  --shadow-overlay: 0 0 0 1px rgb(0 0 0 / 5%), 0 2px 8px rgb(0 0 0 / 14%);
}

body {
  font-size: var(--mantine-font-size-sm);
  font-variant-numeric: tabular-nums;
  text-wrap-style: pretty;
}

:is(a, button, [tabindex='0']):focus-visible {
  outline: 2px solid var(--color-accent-text);
}

.lucide {
  flex: none;
}

/* Mantine draws white on the accent fill here, which has a contrast of only 2.2:1. */
[data-combobox-selected] {
  background: var(--color-accent-subtle);
  color: var(--color-text-primary);
}

td > button[data-selected] {
  color: var(--color-on-accent);
  font-weight: 600;
}

:root {
  --panel-width: 23.75rem;
  scrollbar-color: var(--color-border) transparent;
}

* {
  scrollbar-width: thin;
}

@media (width < 1000px) {
  :root {
    --panel-width: 22rem;
  }
}

/* Mantine stops its transitions for this preference, but not its skeletons and loaders. */
@media (prefers-reduced-motion) {
  *,
  ::before,
  ::after {
    animation-duration: 0s;
  }
}
