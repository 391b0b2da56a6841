<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Above the Ridge</title>
    <meta property="og:image" content="/site/art/ridge.jpg" />
    <link rel="stylesheet" href="/site/style.css" />
  </head>
  <body>
    <a class="brand" href="/site/">Slow Pictures</a>
    <video
      controls
      poster="/site/art/ridge.jpg"
      data-playlist="ridge/master"></video>
    <script src="/site/hls.js"></script>
    <script src="/site/player.js"></script>
    <h1>Above the Ridge</h1>
    <p>Dusk in the high valleys. An HLS stream in a script player.</p>
    <a href="/site/">All films</a>
  </body>
</html>
