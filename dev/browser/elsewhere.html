<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Huacal</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./desk/desk.css" />
  </head>
  <body class="elsewhere">
    <p>This phone is open in another window.</p>
    <button onclick="location.replace(`phone.html${location.search}`)">Use it here</button>
  </body>
</html>
