<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Pacelight</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      aside {
        display: none;
      }
      /* A wide window shows the app at a phone's size, beside the control panel. */
      @media (min-width: 800px) {
        html {
          color-scheme: light dark;
        }
        body {
          display: flex;
          justify-content: center;
          align-items: center;
          gap: 24px;
          margin: 0;
        }
        #root,
        aside {
          display: flex;
          height: min(844px, 100% - 32px);
          border: 2px solid #8886;
          border-radius: 28px;
          overflow: hidden;
        }
        #root {
          flex: none;
          width: 390px;
        }
        aside {
          flex: 0 1 640px;
          min-width: 0;
        }
      }
    </style>
    <script src="/canvaskit/canvaskit.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
