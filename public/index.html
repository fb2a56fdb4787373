<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#161616" />
    <link rel="manifest" href="/manifest.json" />
    <title>Frame Review</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html,
      body {
        margin: 0;
        overflow: hidden;
        /* A swipe along the scrub bar must not go back a page or reload. */
        overscroll-behavior: none;
        background: #161616;
        color: #ededed;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Frame Review needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
