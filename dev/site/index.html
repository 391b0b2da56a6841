<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Slow Pictures</title>
    <link rel="stylesheet" href="/site/style.css" />
  </head>
  <body>
    <h1>Slow Pictures</h1>
    <p>Four short films to try casting with.</p>
    <nav>
      <a href="/site/ridge.html"
        ><img src="/site/art/ridge.jpg" alt="" />Above the Ridge
        <small>HLS</small></a
      >
      <a href="/site/fjords.html"
        ><img src="/site/art/fjords.jpg" alt="" />Northern Fjords
        <small>MP4</small></a
      >
      <a href="/site/dunes.html"
        ><img src="/site/art/dunes.jpg" alt="" />Dune Walk
        <small>WebM</small></a
      >
      <a href="/site/harbour.html"
        ><img src="/site/art/harbour.jpg" alt="" />Harbour camera
        <small>Live HLS</small></a
      >
    </nav>
  </body>
</html>
