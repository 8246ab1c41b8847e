.frame {
  position: relative;
  display: flex;
  flex: 1;
  min-height: 0;
}

.scroller {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
  outline-offset: -2px;
  isolation: isolate;
}

.rows {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.latestButton {
  position: absolute;
  bottom: var(--mantine-spacing-sm);
  left: 50%;
  box-shadow: var(--shadow-overlay);
  translate: -50%;
}
