body {
  max-width: 900px;
  margin: 0 auto;
  padding: 24px 16px;
  background: #f6f7f9;
  color: #1a1d21;
  font:
    16px/1.4 system-ui,
    sans-serif;
}
h1 {
  margin: 0;
  font-size: 22px;
}
h2 {
  margin: 28px 0 8px;
  font-size: 17px;
}
p {
  color: #525a66;
}
form {
  display: grid;
  gap: 8px;
}
input,
button {
  min-height: 46px;
  padding: 0 14px;
  border: 1px solid #8a93a0;
  border-radius: 8px;
  font: inherit;
}
button {
  border-color: #2f4bd8;
  background: #2f4bd8;
  color: white;
  cursor: pointer;
}
table {
  width: 100%;
  border-collapse: collapse;
  background: white;
  font-size: 14px;
}
td {
  padding: 8px;
  border: 1px solid #dde1e6;
}
[role='alert'] {
  margin: 0;
  color: #b42318;
}
