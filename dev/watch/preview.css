html {
  background: #57514b;
}
html[data-shape='round'] #root {
  clip-path: circle(50%);
}
* {
  scrollbar-width: none;
}
