.toolbar {
  display: flex;
  flex-wrap: wrap;
  gap: var(--mantine-spacing-sm);
  align-items: center;
  justify-content: space-between;
}

.search {
  flex: 0 1 22.5rem;
}

.filters {
  display: flex;
  flex: 1;
  gap: inherit;
  align-items: center;
}

@media (width < 1200px) {
  .filters {
    flex-basis: 100%;
    order: 1;
  }
}
