.avatar {
  display: flex;
  margin-right: -6px;
  border: 2px solid var(--color-background);
  border-radius: 50%;
}
