html {
  background: #23252d;
}

/* Holds the preview to a phone's width. `contain` keeps modals, which are fixed, inside it. */
body {
  max-width: 430px;
  margin: 0 auto !important;
  contain: paint;
}
