<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Sealsheet phone preview</title>
    <style>
      /* A desktop window shows a phone-sized frame; narrower ones are filled. */
      @media (min-width: 1100px) {
        html {
          display: grid;
          place-items: center;
          background: #d9dde6;
        }
        html > body {
          width: 390px;
          height: min(844px, 100vh);
          overflow: hidden;
          border-radius: 24px;
          /* Makes the frame the containing block of sheets and dialogs. */
          transform: translateZ(0);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./index.js"></script>
  </body>
</html>
