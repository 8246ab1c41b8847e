.pane {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}

.header {
  display: flex;
  gap: var(--mantine-spacing-md);
  align-items: center;
  min-height: 4.5rem;
  padding-inline: var(--mantine-spacing-lg);
  border-bottom: 1px solid var(--color-border);
}

.centered {
  width: 100%;
  max-width: 52rem;
  margin-inline: auto;
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-lg);
}

.composerInput {
  padding: 10px var(--mantine-spacing-lg);
  color: var(--color-text-primary);
}

.taskPanel {
  flex: none;
  width: 20rem;
  padding: 22px var(--mantine-spacing-lg);
  overflow-y: auto;
  border-left: 1px solid var(--color-border);
}

@media (width < 1300px) {
  .taskPanel {
    display: none;
  }
}
