/* A phone has no scroll bar gutters, and its fields draw their own focus outline. */
* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

:root {
  color-scheme: dark;
}
