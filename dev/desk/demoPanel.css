.demo {
  display: grid;
  gap: 12px;
}
.demo header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
}
.demo :is(h1, h2, ol) {
  margin: 0;
}
.demo h1 {
  font-size: 24px;
}
.demo h2 {
  font-size: 16px;
  line-height: 1.25;
}
.demo ol {
  padding-left: 20px;
}
.demo a {
  color: light-dark(#163e78, #a9c7f7);
  font-weight: 600;
}
.demo :is(button, select, input) {
  min-width: 0;
  padding: 8px;
  border: 1px solid light-dark(#717d90, #7c889b);
  border-radius: 8px;
  font: inherit;
}
.demo button {
  border: 0;
  background: light-dark(#163e78, #a9c7f7);
  color: light-dark(#fff, #0c1d38);
  font-weight: 600;
  cursor: pointer;
}
.demo button[aria-pressed='true'] {
  background: #ffb61f;
  color: #1f1600;
}
.demo-toggle {
  display: flex;
  align-items: center;
  justify-self: start;
  gap: 8px;
  font-weight: 600;
  cursor: pointer;
}
.demo-toggle input {
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: light-dark(#163e78, #a9c7f7);
}
.demo-company {
  display: grid;
  grid-template-columns: 160px minmax(0, 1fr);
  gap: 8px 12px;
  padding: 12px;
  border-radius: 10px;
  background: light-dark(#fff, #171f2c);
  font-size: 14px;
}
.demo-company img {
  width: 160px;
  height: 160px;
}
.demo-company div {
  display: grid;
  align-content: center;
  gap: 8px;
}
.demo-company label {
  display: flex;
  grid-column: 1 / -1;
  align-items: center;
  gap: 8px;
}
.demo-company label input {
  flex: 1;
  font:
    12px ui-monospace,
    monospace;
}
