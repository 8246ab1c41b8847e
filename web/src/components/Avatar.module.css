.avatar {
  display: grid;
  flex: none;
  place-items: center;
  border-radius: 50%;
  background: var(--color-surface-raised);
  color: var(--color-text-primary);
  font-weight: 600;
  line-height: 1;
}
