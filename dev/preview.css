html {
  background: #23252d;
}

/* Holds the preview to a phone's width. `contain` keeps modals, which are fixed, inside it. */
body {
  max-width: 430px;
  margin: 0 auto !important;
  contain: paint;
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
