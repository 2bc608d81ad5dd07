<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#1A3C5E" />
    <title>Sign your waiver</title>
    <link rel="icon" href="../shared/favicon.svg" />
    <link
      rel="preload"
      href="../shared/fonts/inter-latin.woff2"
      as="font"
      type="font/woff2"
      crossorigin
    />
    <script type="module" src="./main.tsx"></script>
  </head>
  <body>
    <noscript>Turn on JavaScript to sign the waiver.</noscript>
  </body>
</html>
