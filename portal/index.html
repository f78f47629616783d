<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="no-referrer" />
    <link rel="icon" type="image/svg+xml" href="/logo.svg" />
    <title>Sealsheet</title>
  </head>
  <body>
    <noscript
      >Sealsheet decrypts your data in this browser and needs
      JavaScript.</noscript
    >
    <div id="root"></div>
    <script type="module" src="./index.js"></script>
  </body>
</html>
