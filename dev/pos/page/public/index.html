<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tillsight POS simulator</title>
    <link rel="icon" href="/assets/logo.svg" />
    <link rel="stylesheet" href="/colors.css" />
    <link rel="stylesheet" href="/layout.css" />
    <link rel="stylesheet" href="/controls.css" />
    <script defer src="/main.js"></script>
  </head>
  <body></body>
</html>
