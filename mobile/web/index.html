<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="theme-color"
      content="#ffffff"
      media="(prefers-color-scheme: light)" />
    <meta
      name="theme-color"
      content="#1c1c1e"
      media="(prefers-color-scheme: dark)" />
    <title>Horse Trainer</title>
    <link rel="icon" href="../assets/icon.svg" />
    <link rel="apple-touch-icon" href="/icons/apple-touch.png" vite-ignore />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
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
    <main id="root">
      <noscript
        >Horse Trainer needs JavaScript. Allow it for this address.</noscript
      >
    </main>
    <script type="module" src="./main.js"></script>
  </body>
</html>
