<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Khidki</title>
  </head>
  <body>
    <main id="phone"></main>
    <label id="panel-toggle">
      <input type="checkbox" />
      Dev panel
    </label>
    <aside id="panel" aria-label="Dev panel"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
