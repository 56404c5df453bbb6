<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Feltbell</title>
    <link rel="icon" href="mark.svg" />
    <link rel="stylesheet" href="phone.css" />
    <link rel="stylesheet" href="panel.css" />
    <script defer src="simulator.js"></script>
  </head>
  <body>
    <main id="app" class="on-screen"></main>
    <div id="android"></div>
  </body>
</html>
