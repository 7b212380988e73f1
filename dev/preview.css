html {
  background: #23252d;
}

/* Holds the preview to a phone's width. `contain` keeps modals, which are fixed, inside it. */
body {
  max-width: 430px;
  margin: 0 auto !important;
  contain: paint;
  overflow: clip !important;
}

/* react-native-web draws its own switch, with a teal thumb. These rules give it the iOS shape. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > div:first-child {
    height: 100%;
    border-radius: 16px !important;
  }

  > div:nth-child(2) {
    width: 31px !important;
    height: 31px !important;
    scale: 0.86;
    background: #f6f7fb !important;
  }

  &:has(> :checked) > div:nth-child(2) {
    margin-left: -31px !important;
  }
}

.document-dialog {
  display: grid;
  grid-template-columns: 1fr 2fr;
  gap: 12px;
  width: min(612px, 62vh);
  border: 0;
  border-radius: 22px;
  background: #1c1f28;
  color: #f6f7fb;
}

.document-dialog::backdrop {
  background: rgb(0 0 0 / 66%);
}

.document-dialog h2 {
  grid-column: 1 / -1;
  margin: 0;
  font: 12px JetBrainsMono-Medium;
}

.document-dialog iframe {
  grid-column: 1 / -1;
  width: 100%;
  aspect-ratio: 8.5 / 11;
  border: 0;
  background: white;
}

.document-dialog button {
  min-height: 44px;
  border: 0;
  border-radius: 14px;
  font: 14px Manrope-Bold;
}
