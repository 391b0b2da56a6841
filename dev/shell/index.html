<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Beamlet preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        gap: 48px;
        align-items: center;
        justify-content: center;
        min-height: 100vh;
        margin: 0;
        font:
          15px system-ui,
          sans-serif;
        color: #4b4b55;
        background: #e7e5ec;
      }
      #phone {
        width: 390px;
        height: min(800px, 94vh);
        border: 8px solid #17171a;
        border-radius: 32px;
        background: #fff;
      }
      #tv {
        position: relative;
        width: min(720px, 90vw);
        aspect-ratio: 16 / 9;
        border: 10px solid #17171a;
        border-radius: 12px;
        background: #000;
      }
      #tv > * {
        position: absolute;
        inset: 0;
        width: 100%;
        height: 100%;
        object-fit: contain;
      }
      #idle:not([hidden]) {
        display: grid;
        place-items: center;
        font-size: 22px;
        color: #a8a8ae;
      }
      p {
        text-align: center;
      }
    </style>
    <style id="cue-style"></style>
  </head>
  <body>
    <iframe
      id="phone"
      title="Phone"
      src="/phone"
      allow="autoplay; clipboard-write"></iframe>
    <main>
      <div id="tv">
        <video hidden></video><img hidden alt="" />
        <div id="idle">Ready to cast</div>
      </div>
      <p>
        Open the Sample site bookmark, choose a film, then tap Videos.<br />The
        sample playlist is
        <a href="/samples/playlists/channels.m3u">channels.m3u</a>: copy its
        link into Playlists.
      </p>
    </main>
    <script src="/site/hls.js"></script>
    <script type="module" src="/shell/tvPane.js"></script>
  </body>
</html>
