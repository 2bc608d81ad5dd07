<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Slipway preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      html {
        color-scheme: light dark;
      }
      #root {
        display: flex;
      }
      input,
      textarea {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
      /* A phone keeps the layout of a covered screen. With display: none, a list on it would
         measure rows of no height, mount them all and lose its scroll position. */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
