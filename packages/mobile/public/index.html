<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#050505" />
    <meta
      name="description"
      content="Shuffle your whole Apple Music library. Every song plays once before any repeats."
    />
    <title>Regnal</title>
    <!-- React Native for Web needs a root that fills the window, and does its own scrolling. -->
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #050505;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Regnal needs JavaScript. Turn it on, then reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
