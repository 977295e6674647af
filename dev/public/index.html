<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A native text field has no focus ring and no minimum width. */
      input,
      textarea {
        min-width: 0;
        outline: none;
      }
      /* A native multiline field is as tall as its text. */
      textarea {
        field-sizing: content;
      }
      header {
        position: absolute;
        clip-path: inset(50%);
      }
      /* The row is the control. react-native-web adds a focusable input and ignores thumbColor when on. */
      [role='switch'] input {
        display: none;
      }
      [role='switch'] div:has(+ input:checked) {
        background-color: white !important;
      }
    </style>
  </head>
  <body>
    <!-- A web page needs landmarks and a level-one heading. A native app has neither. -->
    <header><h1>Browser build</h1></header>
    <main id="root"></main>
  </body>
</html>
