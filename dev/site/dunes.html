<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dune Walk</title>
    <meta property="og:image" content="/site/art/dunes.jpg" />
    <link rel="stylesheet" href="/site/style.css" />
  </head>
  <body>
    <a class="brand" href="/site/">Slow Pictures</a>
    <video
      controls
      preload="metadata"
      poster="/site/art/dunes.jpg"
      src="/site/media/dunes.webm"></video>
    <h1>Dune Walk</h1>
    <p>Noon over the sand. A WebM file.</p>
    <a href="/site/">All films</a>
  </body>
</html>
