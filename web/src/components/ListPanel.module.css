.panel {
  display: flex;
  flex: none;
  flex-direction: column;
  width: var(--panel-width);
  border-right: 1px solid var(--color-border);
}

.body {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  overflow-y: auto;
}
