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
/* A phone gives Chinese fallback glyphs the weight of the font file. A browser needs the weight declared. */
[class*='font-geist'],
.font-fraunces {
  font-synthesis: none;
}
.font-geist,
.font-fraunces {
  font-weight: 400 !important;
}
.font-geist-medium {
  font-weight: 500 !important;
}
.font-geist-semibold {
  font-family: Geist_600SemiBold, 'Noto Sans CJK SC', sans-serif !important;
  font-weight: 600 !important;
}
.font-geist-bold {
  font-family: Geist_700Bold, 'Noto Sans CJK SC', sans-serif !important;
  font-weight: 700 !important;
}
/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
/* The CSS minifier applies Tailwind's placeholder grey to the empty input itself, and so to its caret. */
.text-foreground:placeholder-shown {
  color: var(--color-foreground);
}
/* The light background of pigeon-maps shows between dark tiles. */
div:has(> .pigeon-tiles-box) {
  background: none !important;
}
