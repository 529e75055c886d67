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

/* Focusing a field while its sheet slides in would scroll the sheet's `overflow: hidden` hosts. */
#phone-frame,
#phone-frame :has(div div [role='dialog']) {
  overflow: clip !important;
}
