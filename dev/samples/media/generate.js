// Draws the preview's photos and album covers and synthesises its music.
// Run `node dev/samples/media/generate.js` with ffmpeg on PATH.
import {execFileSync} from 'node:child_process';
import path from 'node:path';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'dev/samples/media';
const SAMPLE_RATE = 22_050;
const TRACK_SEC = 24;
const NOTE_SEC = 0.375;

/** Sky top, horizon, sun, and the land from far to near. */
const PALETTES = [
  ['#2B1B54', '#F2708A', '#FFD9A0', '#7A3A78', '#47235C', '#22132F'],
  ['#69B7E8', '#E6F5F0', '#FFFBE0', '#7DB89A', '#3F8A68', '#1C5240'],
  ['#F59E5B', '#FDE7B8', '#FFFFFF', '#E39A5F', '#C06A3B', '#7E3B22'],
  ['#060D2B', '#33488C', '#F4F1D8', '#26356B', '#172148', '#0A1028'],
  ['#0F4A63', '#8FD6CF', '#F2FFFB', '#3B8E98', '#1C6072', '#0B3444'],
  ['#B9A7E8', '#FFE1E6', '#FFFFFF', '#A58CCB', '#6F5CA3', '#3B3266'],
];

function createRandom(seed) {
  let state = seed * 7919 + 13;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

function drawRidge({width, height, baseY, amplitude, color, random}) {
  const points = Array.from({length: 8}, (_, index) => {
    const rise = (index % 2 === 0 ? 0.3 : 1) * (0.4 + random() * 0.6);
    return `${(width * index) / 7},${baseY - amplitude * rise}`;
  });
  return `<polygon fill="${color}" points="0,${height} ${points.join(' ')} ${width},${height}"/>`;
}

function drawPines({width, height, color, random}) {
  return Array.from({length: 16}, () => {
    const x = random() * width;
    const size = 50 + random() * 110;
    const y = height * 0.93;
    return `<path fill="${color}" d="M${x},${y - size * 1.6} l${size * 0.3},${size} h${-size * 0.12} l${size * 0.24},${size} h${-size * 0.84} l${size * 0.24},${-size} h${-size * 0.12}z"/>`;
  }).join('');
}

function drawLake({width, height, sunX, horizon, sun, near, random}) {
  const shoreY = height * 0.7;
  const ripples = Array.from({length: 7}, (_, index) => {
    const length = 220 - index * 22 + random() * 50;
    return `<rect x="${sunX - length / 2}" y="${shoreY + 20 + index * 30}" width="${length}" height="8" rx="4" fill="${sun}" opacity="0.7"/>`;
  });
  const boatX = (sunX + width * 0.4) % (width - 200);
  return `<rect y="${shoreY}" width="${width}" height="${height}" fill="${horizon}"/>
    <rect y="${shoreY}" width="${width}" height="${height}" fill="${near}" opacity="0.45"/>${ripples.join('')}
    <g transform="translate(${boatX} ${shoreY + 130})"><path fill="${near}" d="M0,0h150l-28,30h-98z"/><path fill="${sun}" d="M72,-10v-160l-62,160zM82,-10v-120l52,120z"/></g>`;
}

function drawLandscape(index, width, height) {
  const random = createRandom(index + 1);
  const [sky, horizon, sun, far, middle, near] =
    PALETTES[index % PALETTES.length];
  const sunX = width * (0.2 + ((index * 0.37) % 0.6));
  const scene = {width, height, random, sunX, horizon, sun, near};
  const drawLayer = (level, amplitude, color) =>
    drawRidge({...scene, baseY: height * level, amplitude, color});
  const foreground =
    (index + Math.floor(index / PALETTES.length)) % 2 === 0
      ? drawLake(scene)
      : drawLayer(0.93, 60, near) + drawPines({...scene, color: near});
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="sky" x2="0" y2="0.65"><stop stop-color="${sky}"/><stop offset="1" stop-color="${horizon}"/></linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    <circle cx="${sunX}" cy="${height * 0.33}" r="150" fill="${sun}" opacity="0.16"/>
    <circle cx="${sunX}" cy="${height * 0.33}" r="92" fill="${sun}"/>
    ${drawLayer(0.64, 280, far)}${drawLayer(0.76, 220, middle)}${foreground}</svg>`;
}

function drawCover(index) {
  const [sky, horizon, sun, far, middle, near] = PALETTES[[0, 4, 2, 3][index]];
  const colors = [sun, horizon, far, middle, sky];
  const drawShape = [
    (color, step) =>
      `<circle cx="300" cy="600" r="${480 - step * 85}" fill="${color}"/>`,
    (color, step) =>
      `<path fill="${color}" d="M0,${150 + step * 90} q150,-110 300,0 t300,0 V600 H0z"/>`,
    (color, step) =>
      `<rect x="${70 + step * 96}" y="${300 - 90 - (step % 3) * 60}" width="76" height="${180 + (step % 3) * 120}" rx="38" fill="${color}"/>`,
    (color, step) =>
      `<circle cx="${280 + step * 26}" cy="${320 - step * 26}" r="${220 - step * 30}" fill="${color}"/>`,
  ][index];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600"><rect width="600" height="600" fill="${near}"/>${colors.map(drawShape).join('')}</svg>`;
}

/** Plucked arpeggios over four chords, as 32-bit float samples. */
function synthesizeTrack(rootHz, pattern) {
  const chords = [
    [0, 4, 7, 12],
    [-3, 0, 4, 9],
    [-7, -3, 0, 5],
    [-5, -1, 2, 7],
  ];
  const samples = new Float32Array(SAMPLE_RATE * TRACK_SEC);
  for (let note = 0; note < (TRACK_SEC - 2) / NOTE_SEC; note += 1) {
    const chord = chords[Math.floor(note / pattern.length) % chords.length];
    const hertz = rootHz * 2 ** (chord[pattern[note % pattern.length]] / 12);
    const startIndex = Math.round(note * NOTE_SEC * SAMPLE_RATE);
    for (let offset = 0; offset < 2 * SAMPLE_RATE; offset += 1) {
      const timeSec = offset / SAMPLE_RATE;
      const phase = 2 * Math.PI * hertz * timeSec;
      const envelope = Math.min(timeSec * 120, 1) * Math.exp(-3.2 * timeSec);
      samples[startIndex + offset] +=
        0.22 * envelope * (Math.sin(phase) + 0.25 * Math.sin(2 * phase));
    }
  }
  return samples;
}

const writeJpeg = (name, svg) =>
  sharp(Buffer.from(svg))
    .jpeg({quality: 82, mozjpeg: true})
    .toFile(path.join(OUTPUT_DIRECTORY, name));

function writeMp3(name, samples) {
  const inputOptions = ['-f', 'f32le', '-ar', `${SAMPLE_RATE}`, '-i', '-'];
  const outputOptions = ['-b:a', '32k', path.join(OUTPUT_DIRECTORY, name)];
  execFileSync(
    'ffmpeg',
    ['-y', '-v', 'error', ...inputOptions, ...outputOptions],
    {input: Buffer.from(samples.buffer)},
  );
}

for (let index = 0; index < 18; index += 1) {
  const [width, height] = index % 5 === 3 ? [1080, 1440] : [1620, 1080];
  await writeJpeg(`photo-${index}.jpg`, drawLandscape(index, width, height));
}
for (let index = 0; index < 4; index += 1) {
  await writeJpeg(`cover-${index}.jpg`, drawCover(index));
}
writeMp3('track-0.mp3', synthesizeTrack(261.63, [0, 1, 2, 3, 2, 1, 2, 1]));
writeMp3('track-1.mp3', synthesizeTrack(329.63, [0, 2, 1, 3, 0, 3, 2, 1]));
