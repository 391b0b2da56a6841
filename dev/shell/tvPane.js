// Plays what the fake receiver was given, following its clock.
const MAX_DRIFT_SEC = 1;
const SYNC_INTERVAL_MS = 200;

const video = document.querySelector('#tv video');
const image = document.querySelector('#tv img');
let shownMedia = null;
let hls = null;

function showMedia(media, receiver) {
  const {url, contentType, subtitleUrl, options = {}} = media ?? {};
  const kind = media && (options.kind ?? 'video');
  hls?.destroy();
  hls = null;
  video.removeAttribute('src');
  video.replaceChildren();
  video.load();
  video.hidden = kind !== 'video';
  image.src = (kind === 'photo' ? url : options.artUrl) ?? '';
  image.hidden = kind !== 'photo' && kind !== 'audio';
  document.querySelector('#idle').hidden = media !== null;
  if (!media || kind === 'photo') {
    return;
  }

  video.crossOrigin = subtitleUrl ? 'anonymous' : null;
  video.onloadedmetadata = () => {
    if (!options.isLive && !options.durationSec) {
      receiver.setDuration(video.duration);
    }
  };
  if (/mpegurl/i.test(contentType)) {
    hls = new window.Hls();
    hls.loadSource(url);
    hls.attachMedia(video);
  } else {
    video.src = url;
  }
  if (subtitleUrl) {
    video.append(
      Object.assign(document.createElement('track'), {src: subtitleUrl}),
    );
  }
}

function syncPlayback(status) {
  const isPlaying = status.state === 'playing';
  const elapsedSec = isPlaying ? (Date.now() - status.measuredAtMs) / 1000 : 0;
  const positionSec = status.positionSec + elapsedSec * status.rate;
  const driftSec = Math.abs(video.currentTime - positionSec);
  if (!shownMedia.options.isLive && driftSec > MAX_DRIFT_SEC) {
    video.currentTime = positionSec;
  }
  video.playbackRate = status.rate;
  video.volume = status.volume;
  video.muted = status.muted;
  if (isPlaying && video.paused) {
    // A play() that a new load interrupts rejects; the next sync repeats it.
    video.play().catch(() => {});
  } else if (!isPlaying) {
    video.pause();
  }
}

function syncSubtitles(status, style) {
  const isActive = status.tracks.some(
    track => track.isExternal && track.isActive,
  );
  for (const track of video.textTracks) {
    track.mode = isActive ? 'showing' : 'hidden';
  }
  document.querySelector('#cue-style').textContent = style
    ? `::cue { font-size: ${style.sizePct}%; color: ${style.color};
        background: color-mix(in srgb, ${style.bgColor} ${style.bgOpacity * 100}%, transparent); }`
    : '';
}

setInterval(() => {
  const {beamlet} = document.querySelector('#phone').contentWindow;
  const receiver = beamlet?.platform.castReceiver;
  const media = receiver?.getLoadedMedia() ?? null;
  if (JSON.stringify(media) !== JSON.stringify(shownMedia)) {
    shownMedia = media;
    showMedia(media, receiver);
  }
  if (media && video.readyState > 0) {
    syncPlayback(receiver.getStatus());
    syncSubtitles(receiver.getStatus(), receiver.getSubtitleStyle());
  }
}, SYNC_INTERVAL_MS);
