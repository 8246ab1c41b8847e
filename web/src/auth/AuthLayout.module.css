.layout {
  display: flex;
  justify-content: center;
  min-height: 100dvh;
}

.column {
  display: flex;
  flex: 0 1 34rem;
  flex-direction: column;
  gap: var(--mantine-spacing-xxl);
  justify-content: space-between;
  padding: var(--mantine-spacing-xxl) clamp(1.5rem, 8vw, 5rem);
}

.illustration {
  position: relative;
  flex: 1;
  margin: var(--mantine-spacing-lg) var(--mantine-spacing-lg)
    var(--mantine-spacing-lg) 0;
  overflow: hidden;
  border-radius: var(--mantine-radius-xl);
}

.illustration > svg {
  position: absolute;
  width: 100%;
  height: 100%;
}

@media (width < 960px) {
  .illustration {
    display: none;
  }
}
