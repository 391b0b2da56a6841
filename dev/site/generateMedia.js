// Draws the sample site's art and encodes its clips. Requires ffmpeg.
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import sharp from 'sharp';

const WIDTH = 1280;
const HEIGHT = 720;
const MEDIA_DIRECTORY = 'dev/site/media';

const SCENES = {
  ridge: ['#2E1B52', '#E2607A', '#FFD59A', '#7B3A78', '#4E2760', '#241238'],
  fjords: ['#0E3B5C', '#52AEBE', '#EAF6F2', '#2A7C94', '#175670', '#0A2E42'],
  dunes: ['#F5A962', '#FCE3B4', '#FFFBEF', '#E08E4E', '#B9622F', '#7A3A1E'],
  harbour: ['#0B1238', '#34479A', '#F4F0D4', '#25337A', '#182255', '#0A0F2E'],
  meadow: ['#79BFEA', '#E2F3F7', '#FFF6C4', '#84BD97', '#4F9670', '#285E48'],
};

function createRidgePath(layerIndex, seed) {
  const baseY = 400 + layerIndex * 105;
  const peakCount = 14 - layerIndex * 3;
  const points = Array.from({length: peakCount + 1}, (_, index) => {
    const amplitude = 45 + 45 * Math.abs(Math.sin(seed + index * 2.3));
    const offsetY = (index % 2 ? -1 : 0.5) * amplitude * (1 - layerIndex * 0.2);
    return `${(index / peakCount) * WIDTH * 2},${baseY + offsetY}`;
  });
  return `M0,${HEIGHT} L${points.join(' L')} L${WIDTH * 2},${HEIGHT} Z`;
}

/** A landscape twice as wide as a frame, for the clip to pan across. */
function createLandscapeSvg([skyTop, skyBottom, sun, ...ridges], seed) {
  const layers = ridges.map(
    (color, index) =>
      `<path d="${createRidgePath(index, seed + index)}" fill="${color}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH * 2}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="0.65"><stop stop-color="${skyTop}"/><stop offset="1" stop-color="${skyBottom}"/></linearGradient>
    <radialGradient id="glow"><stop stop-color="${sun}" stop-opacity="0.55"/><stop offset="1" stop-color="${sun}" stop-opacity="0"/></radialGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    <circle cx="${900 - seed * 40}" cy="270" r="260" fill="url(#glow)"/>
    <circle cx="${900 - seed * 40}" cy="270" r="88" fill="${sun}"/>
    ${layers.join('')}</svg>`;
}

const H264 = '-c:v libx264 -crf 33 -g 96 -sc_threshold 0 -c:a aac -b:a 16k';
const VP9 = '-c:v libvpx-vp9 -crf 48 -b:v 0 -cpu-used 5 -c:a libopus -b:a 12k';
const HLS = `${H264} -f hls -hls_time 4 -hls_playlist_type vod`;

const CLIPS = [
  ['fjords', 96, `${H264} -movflags +faststart`, 'fjords.mp4'],
  ['meadow', 24, `${H264} -movflags +faststart`, 'meadow.mp4'],
  ['dunes', 32, VP9, 'dunes.webm'],
  ['ridge', 96, `${HLS} -master_pl_name master.m3u8`, 'ridge/index.m3u8'],
  ['harbour', 24, HLS, 'harbour/index.m3u8'],
];

const workDirectory = fs.mkdtempSync(path.join(tmpdir(), 'beamlet-site-'));
for (const [seed, [name, palette]] of Object.entries(SCENES).entries()) {
  const image = sharp(Buffer.from(createLandscapeSvg(palette, seed)));
  await image.clone().toFile(path.join(workDirectory, `${name}.png`));
  await image
    .extract({left: 0, top: 0, width: WIDTH, height: HEIGHT})
    .jpeg({quality: 82})
    .toFile(`dev/site/art/${name}.jpg`);
}

for (const [name, durationSec, codecOptions, fileName] of CLIPS) {
  const outputPath = path.join(MEDIA_DIRECTORY, fileName);
  const pan = `crop=${WIDTH}:${HEIGHT}:'(1-cos(2*PI*t/${durationSec}))*200':0`;
  const chord = '0.03*(sin(2*PI*220*t)+sin(2*PI*277.2*t)+sin(2*PI*329.6*t))';
  fs.mkdirSync(path.dirname(outputPath), {recursive: true});
  execFileSync('ffmpeg', [
    ...'-v error -y -framerate 24 -i'.split(' '),
    path.join(workDirectory, `${name}.png`),
    ...['-f', 'lavfi', '-i', `aevalsrc=${chord}*(1.2+sin(t)):s=24000`],
    ...['-vf', `loop=-1:1,${pan},scale=854:480,setsar=1,format=yuv420p`],
    ...['-t', String(durationSec), '-preset', 'veryfast'],
    ...codecOptions.split(' '),
    outputPath,
  ]);
}
fs.rmSync(workDirectory, {recursive: true});
