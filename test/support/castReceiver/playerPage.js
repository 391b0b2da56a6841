/* global shaka, reportEvent */
// Runs in Chromium, as the page of `ChromiumPlayer`.

const video = document.querySelector('video');
const SHAKA_NETWORK_CATEGORY = 1;
const HLS_NETWORK_CODE = 311;
const HLS_PARSING_CODE = 316;
// Cast's codes 101 to 104 are HTML's `MediaError` codes in another order.
const CAST_CODES_BY_MEDIA_ERROR = {1: 101, 2: 103, 3: 102, 4: 104};

let shakaPlayer = null;
let hasFmp4Request = false;

const getVideoErrorCode = () => CAST_CODES_BY_MEDIA_ERROR[video.error?.code];
const getShakaErrorCode = error =>
  error.category === SHAKA_NETWORK_CATEGORY
    ? HLS_NETWORK_CODE
    : HLS_PARSING_CODE;

function waitForVideoEvent(name) {
  return new Promise((resolve, reject) => {
    video.addEventListener(name, resolve, {once: true});
    video.addEventListener('error', () => reject(getVideoErrorCode()), {
      once: true,
    });
  });
}

async function loadHls(url, startSec) {
  const player = new shaka.Player();
  shakaPlayer = player;
  const retryParameters = {maxAttempts: 1};
  player.configure({manifest: {retryParameters}, streaming: {retryParameters}});
  player
    .getNetworkingEngine()
    .registerRequestFilter((_type, _request, context) => {
      hasFmp4Request ||=
        context?.type ===
        shaka.net.NetworkingEngine.AdvancedRequestType.INIT_SEGMENT;
    });
  const failure = new Promise((_resolve, reject) => {
    player.addEventListener('error', ({detail}) => {
      reject(getShakaErrorCode(detail));
      reportEvent({type: 'error', errorCode: getShakaErrorCode(detail)});
    });
  });
  await player.attach(video);
  const firstFrame = waitForVideoEvent('loadeddata');
  const loading = player
    .load(url, startSec ?? null, 'application/x-mpegurl')
    .catch(error => Promise.reject(getShakaErrorCode(error)));
  await Promise.race([Promise.all([loading, firstFrame]), failure]);
  return {
    durationSec: player.isLive() ? null : video.duration,
    isFmp4: hasFmp4Request,
    tracks: [],
  };
}

async function loadFile(url) {
  // The fragment keeps Chromium from replaying an earlier load from memory.
  video.src = `${url}#${performance.now()}`;
  await waitForVideoEvent('loadeddata');
  const durationSec = Number.isFinite(video.duration) ? video.duration : null;
  return {durationSec, isFmp4: false, tracks: []};
}

window.player = {
  async load({url, isHls, isCorsRequired, startSec}) {
    video.crossOrigin = isCorsRequired ? 'anonymous' : null;
    try {
      return await (isHls ? loadHls(url, startSec) : loadFile(url));
    } catch (errorCode) {
      return {errorCode};
    }
  },
  async update({state, positionSec, rate}) {
    if (positionSec !== undefined) {
      video.currentTime = positionSec;
    }
    if (rate !== undefined) {
      video.playbackRate = rate;
    }
    if (state === 'playing') {
      // It rejects only when a later pause or unload interrupts it.
      video.play().catch(() => {});
    } else if (state === 'paused') {
      video.pause();
    }
    return video.currentTime;
  },
  async showSubtitles(vttText) {
    video.querySelector('track')?.remove();
    if (vttText) {
      const element = document.createElement('track');
      element.src = URL.createObjectURL(new Blob([vttText]));
      video.append(element);
      element.track.mode = 'showing';
      await new Promise(
        resolve => (element.onload = element.onerror = resolve),
      );
    }
  },
  async unload() {
    await this.showSubtitles('');
    await shakaPlayer?.destroy();
    shakaPlayer = null;
    hasFmp4Request = false;
    video.removeAttribute('src');
    video.load();
  },
  getActiveCues() {
    const cues = video.querySelector('track')?.track.activeCues ?? [];
    return [...cues].map(cue => cue.text);
  },
  getDecodedFrameCount: () => video.getVideoPlaybackQuality().totalVideoFrames,
};

shaka.polyfill.installAll();
video.addEventListener('timeupdate', () =>
  reportEvent({type: 'position', positionSec: video.currentTime}),
);
video.addEventListener('ended', () => reportEvent({type: 'ended'}));
video.addEventListener('error', () =>
  reportEvent({type: 'error', errorCode: getVideoErrorCode()}),
);
