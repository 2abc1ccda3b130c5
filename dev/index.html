<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./controls/controls.css" />
    <title>Hovtakt preview</title>
  </head>
  <body>
    <iframe title="Phone" src="./phone.html"></iframe>
    <aside id="controls"></aside>
    <script type="module" src="./controls/index.jsx"></script>
  </body>
</html>
