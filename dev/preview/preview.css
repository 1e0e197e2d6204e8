@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

:root {
  color-scheme: light dark;
}

body {
  display: flex;
  justify-content: center;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: light-dark(#e5e7eb, #000);
}

/* A phone's width, also in a desktop window. The transform contains fixed children. */
#root {
  display: flex;
  width: 100%;
  max-width: 430px;
  overflow: clip;
  transform: translateZ(0);
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* On a phone, a multiline field grows with its text. */
textarea {
  field-sizing: content;
}

.preview-notice {
  position: fixed;
  top: 8px;
  z-index: 1;
  width: min(400px, 100% - 16px);
  padding: 12px 16px;
  border: 1px dashed;
  border-radius: 14px;
  background: Canvas;
  font: 14px system-ui;
  text-align: left;
}

/* Covers the chip, so that a click on the chip opens the browser's picker. */
.picker-input {
  position: absolute;
  inset: 0;
  width: 100%;
  padding: 0;
  border: 0;
  opacity: 0;
  cursor: pointer;
}

/* react-native-web paints an active switch's thumb teal, in an inline style. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
