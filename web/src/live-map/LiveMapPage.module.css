.page {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
}
