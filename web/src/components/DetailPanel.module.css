.detailPanel {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  order: 1;
  width: 22.5rem;
  border-left: 1px solid var(--color-border);
}

/* Three columns do not fit, so the detail panel replaces the list. */
@media (width < 1200px) {
  .detailPanel {
    position: absolute;
    inset-block: 0;
    width: var(--panel-width);
    border-right: 1px solid var(--color-border);
    border-left: 0;
  }

  section:has(+ .detailPanel) {
    visibility: hidden;
  }
}
