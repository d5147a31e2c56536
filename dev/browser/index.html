<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Huacal</title>
  </head>
  <body>
    <a href="./phone.html?phone=customer">Open a phone</a>
  </body>
</html>
