@import '@fontsource-variable/inter';

html {
  display: grid;
  height: 100%;
  place-items: center;
  background: light-dark(#dde0e7, #0b0b0d);
  -webkit-font-smoothing: antialiased;
}

/* Inter takes the role of the phone's system font. */
body * {
  font-family: 'Inter Variable', sans-serif !important;
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field: the app styles the focused field itself. */
input,
textarea {
  outline: none;
}

body {
  width: 100vw;
  height: 100dvh;
  margin: 0;
  overflow: clip;
  /* Modals are fixed-position children of the body. Containment keeps them inside the frame. */
  contain: strict;
}

#root {
  display: flex;
  flex-direction: column;
  height: 100%;
}

@media (min-width: 600px) {
  body {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 28px;
    box-shadow: 0 12px 48px rgb(0 0 0 / 22%);
  }
}

/* react-native-web ignores thumbColor on a switch that is on. This draws it as a phone does. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
  & > div:first-child {
    height: 100%;
    border-radius: 16px !important;
  }
  & > div:nth-child(2) {
    top: 2px;
    left: 2px;
    width: 27px !important;
    height: 27px !important;
    margin: 0 !important;
    background: white !important;
  }
  &:has(> :checked) > div:nth-child(2) {
    left: 22px;
  }
}
