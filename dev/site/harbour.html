<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Harbour camera</title>
    <meta property="og:image" content="/site/art/harbour.jpg" />
    <link rel="stylesheet" href="/site/style.css" />
  </head>
  <body>
    <a class="brand" href="/site/">Slow Pictures</a>
    <video
      controls
      poster="/site/art/harbour.jpg"
      data-playlist="harbour/live"></video>
    <script src="/site/hls.js"></script>
    <script src="/site/player.js"></script>
    <h1>Harbour camera</h1>
    <p>The moon over the headland, all night long. A live HLS stream.</p>
    <a href="/site/">All films</a>
  </body>
</html>
