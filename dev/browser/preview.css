/* A desktop window shows the app, and its sheets, in a column as wide as a phone. */
html {
  background: #d9d2c7;
}
body {
  max-width: 430px;
  margin: 0 auto !important;
  transform: translateZ(0);
}
input:focus,
textarea:focus {
  outline: none;
}
