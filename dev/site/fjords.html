<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Northern Fjords</title>
    <meta property="og:image" content="/site/art/fjords.jpg" />
    <link rel="stylesheet" href="/site/style.css" />
  </head>
  <body>
    <a class="brand" href="/site/">Slow Pictures</a>
    <video
      controls
      preload="metadata"
      poster="/site/art/fjords.jpg"
      src="/site/media/fjords.mp4">
      <track
        kind="subtitles"
        label="English"
        srclang="en"
        src="/site/media/fjords.en.vtt" />
    </video>
    <h1>Northern Fjords</h1>
    <p>Cold water and a pale sun. An MP4 file with English subtitles.</p>
    <a href="/site/">All films</a>
  </body>
</html>
