<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Renewkey</title>
    <link rel="icon" href="/assets/src/assets/brand/icon.png" />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <main id="app"></main>
    <aside id="panel"></aside>
    <script src="/preview.js"></script>
  </body>
</html>
