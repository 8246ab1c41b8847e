.card {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: var(--mantine-spacing-sm);
  padding: var(--mantine-spacing-md) 14px;
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface);
  font-size: var(--mantine-font-size-xs);
  transition: box-shadow 120ms;
}

.card:hover {
  box-shadow: inset 0 0 0 1px var(--color-status-offline);
}

.card:has(.title:focus-visible) {
  outline: 2px solid var(--color-accent-text);
  outline-offset: -2px;
}

.title {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
  overflow: hidden;
  color: var(--color-text-primary);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  line-height: 1.4;
  text-decoration: none;
  overflow-wrap: anywhere;
}

.card .title:focus-visible {
  outline: none;
}

/* Extends the link over the whole card. */
.title::after {
  position: absolute;
  inset: 0;
  z-index: 1;
  content: '';
}

.card[data-state='cancelled'] .title {
  color: var(--color-text-secondary);
  text-decoration: line-through;
}
