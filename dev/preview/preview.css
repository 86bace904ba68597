/* In a desktop window the app keeps the width of a phone. */
@media (min-width: 600px) {
  body {
    background: #2b2f2b;
  }

  #root {
    width: 412px;
    margin: 0 auto;
    overflow: hidden;
  }
}

/* React Navigation asks for the desktop's own typeface, which can be far wider than a phone's. */
#root h1 {
  font-family: -apple-system, Roboto, 'Segoe UI', sans-serif !important;
}

video {
  position: absolute;
  width: 100%;
  height: 100%;
  background: black;
}

/* Stand-ins for the system's dialogs, plain so that nobody takes them for the app's own. */
dialog {
  color-scheme: light dark;
  box-sizing: border-box;
  width: 100%;
  max-width: 412px;
  margin: auto auto 0;
  padding: 24px 20px calc(20px + env(safe-area-inset-bottom));
  border: none;
  border-radius: 20px 20px 0 0;
  font:
    17px Roboto,
    system-ui,
    sans-serif;
  pointer-events: auto;
}

dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}

dialog h2 {
  margin: 0 0 16px;
  font-size: 19px;
  overflow-wrap: anywhere;
}

dialog pre {
  max-height: 40vh;
  overflow: auto;
  font-size: 14px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

/* An A4 landscape page, shrunk to the width of the sheet. */
dialog iframe {
  width: 100%;
  height: 900px;
  border: 3px solid gray;
  background: white;
  zoom: 0.3;
}

dialog footer {
  display: flex;
  justify-content: flex-end;
  gap: 12px;
  margin-top: 20px;
}

dialog input,
dialog button {
  box-sizing: border-box;
  min-height: 48px;
  padding: 0 16px;
  border: 1px solid gray;
  border-radius: 8px;
  font: inherit;
}

dialog input {
  width: 100%;
}
