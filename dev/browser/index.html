<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Huacal in development</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./desk/desk.css" />
  </head>
  <body>
    <div id="desk"></div>
    <script type="module" src="./desk/main.tsx"></script>
  </body>
</html>
