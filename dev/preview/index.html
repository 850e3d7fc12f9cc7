<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Witmark preview</title>
    <link rel="icon" href="/assets/assets/logo.svg" />
    <link rel="stylesheet" href="/assets/dev/web/page.css" />
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/main.bundle?platform=web" defer></script>
  </body>
</html>
