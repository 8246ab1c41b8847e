.layout {
  display: flex;
  min-width: 720px;
  height: 100dvh;
}

.content {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}

.page {
  position: relative;
  display: flex;
  flex: 1;
  min-height: 0;
}

.skipLink {
  position: fixed;
  top: var(--mantine-spacing-sm);
  left: var(--mantine-spacing-sm);
  z-index: var(--mantine-z-index-max);
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-lg);
  border-radius: 999px;
  background: var(--color-accent);
  color: var(--color-on-accent);
  font-weight: 600;
  text-decoration: none;
}

.skipLink:not(:focus) {
  translate: 0 -200%;
}
