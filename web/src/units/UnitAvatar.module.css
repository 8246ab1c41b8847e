.ring {
  position: relative;
  display: flex;
  flex: none;
  border: 2px solid;
  border-radius: 50%;
}

.badge {
  position: absolute;
  right: -6px;
  bottom: -5px;
  border-radius: 50%;
  box-shadow: 0 0 0 2px var(--color-background);
}
