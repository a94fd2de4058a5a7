<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <link rel="icon" href="data:," />
    <title>Triple Bill</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #2a2a2e;
      }
      /* The preview keeps a phone's width in a desktop window. */
      #root {
        display: flex;
        height: 100%;
        max-width: 430px;
        margin: auto;
        overflow: clip;
      }
      input,
      textarea,
      select {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
      /* The swipeable rows otherwise block scrolling by touch in a browser. */
      [data-testid='watchlist'] * {
        touch-action: pan-y !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
