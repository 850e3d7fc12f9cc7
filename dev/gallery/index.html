<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Witmark state gallery</title>
    <link rel="icon" href="/assets/assets/logo.svg" />
    <link rel="stylesheet" href="/assets/dev/web/page.css" />
    <style>
      /* The notch and the home indicator, drawn where the insets leave room. */
      body::before,
      body::after {
        content: '';
        position: fixed;
        z-index: 1;
        left: 50%;
        translate: -50%;
        pointer-events: none;
      }
      body::before {
        top: 0;
        width: 160px;
        height: calc(env(safe-area-inset-top) - 20px);
        border-radius: 0 0 18px 18px;
        background: black;
      }
      body::after {
        bottom: 8px;
        width: 134px;
        height: min(5px, env(safe-area-inset-bottom));
        border-radius: 3px;
        background: CanvasText;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/gallery/main.bundle?platform=web"></script>
  </body>
</html>
