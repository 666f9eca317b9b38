<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#ffffff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#141318" media="(prefers-color-scheme: dark)" />
    <meta name="robots" content="noindex" />
    <title>Provider Compliance</title>
    <!-- Not an SVG, which Chromium would parse and render again on each navigation. -->
    <link rel="icon" href="/icon-48.png" type="image/png" />
    <link rel="apple-touch-icon" href="/icon-square.png" />
    <link rel="stylesheet" href="/device/browser/page.css" />
    <script async src="/warm-up.js"></script>
    <script type="module" src="/browser.tsx"></script>
  </head>
  <body>
    <noscript>Provider Compliance needs JavaScript. Turn it on in your browser's settings, then reload.</noscript>
    <div id="root"></div>
  </body>
</html>
