.marker {
  position: absolute;
  top: 0;
  left: 0;
  display: flex;
  translate: -50% -50%;
}
