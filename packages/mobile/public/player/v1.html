<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="dark" />
    <meta name="robots" content="noindex" />
    <title>Regnal player</title>
    <!-- The Android app's WebView loads this page. `npm run build:web` bundles its script. -->
    <script src="/player/v1.js" defer></script>
  </head>
  <body></body>
</html>
