@import './fonts.css';

body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 48px;
  margin: 0;
  padding: 24px;
  color-scheme: dark;
  background: #2f3033;
  color: #fff;
  font:
    14px/20px 'Noto Sans',
    sans-serif;
}

iframe {
  border: 8px solid #0b0b0c;
  border-radius: 52px;
  background: #000;
  box-shadow:
    0 0 0 1px #55575c,
    0 24px 64px #0008;
}

aside {
  width: 320px;
}

h1 {
  margin: 12px 0 4px;
  font-size: 20px;
  font-weight: 600;
}

p {
  margin: 0;
  color: #b3b3b3;
}

fieldset {
  display: grid;
  gap: 10px;
  min-width: 0;
  margin: 16px 0 0;
  padding: 16px;
  border: 0;
  border-radius: 16px;
  background: #1c1c1c;
}

legend {
  float: left;
  padding: 0;
  font-weight: 600;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  color: #b3b3b3;
}

input[type='checkbox'] {
  width: 18px;
  height: 18px;
  accent-color: #62c268;
}

select,
button {
  padding: 6px 12px;
  border: 0;
  border-radius: 10px;
  background: #363636;
  color: #fff;
  font: inherit;
  cursor: pointer;
}

button:disabled {
  opacity: 0.5;
  cursor: default;
}
