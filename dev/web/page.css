:root {
  color-scheme: light dark;
}
body {
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}
#root {
  display: flex;
  height: 100dvh;
  overflow: clip;
}
#root:empty::before {
  content: 'Loading. Metro reports progress in the terminal.';
  margin: auto;
  color: GrayText;
  font: 14px system-ui;
}
input,
textarea {
  outline: none;
}
