body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  margin: 24px;
  background: #d9dbe0;
  font:
    14px system-ui,
    sans-serif;
}
iframe {
  width: 390px;
  height: min(844px, calc(100vh - 68px));
  border: 10px solid #0a0a0a;
  border-radius: 36px;
}
aside {
  width: 300px;
}
fieldset {
  display: grid;
  gap: 10px;
  min-width: 0;
  margin: 0 0 16px;
  padding: 16px;
  border: 0;
  border-radius: 16px;
  background: #fff;
}
legend {
  float: left;
  padding: 0;
  font-weight: 700;
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
ul,
p {
  margin: 0;
  padding: 0;
  list-style: none;
  overflow-wrap: anywhere;
}
