<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Horse Trainer</title>
    <link rel="icon" href="../assets/icon.svg" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        font-family: Roboto-Regular, sans-serif;
      }
      #root {
        display: flex;
        flex-direction: column;
        max-width: 560px;
        margin: auto;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./main.js"></script>
  </body>
</html>
