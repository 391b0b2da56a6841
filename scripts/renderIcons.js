// Renders every icon and splash image from assets/icon.svg.
// Usage: node scripts/renderIcons.js
import {mkdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Beamlet/Images.xcassets';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const ICON_SIDE = 108;

const icon = await readFile('assets/icon.svg', 'utf8');
const mark = icon.replace(/<rect id="background"[^>]*>/, '');
const background = icon.replace(/<g id="mark".*<\/g>/s, '');
const roundedIcon = icon.replace('id="background"', 'rx="24"');

/** Pads (`scale` below 1) or crops (above 1) `svg` around its centre. */
function scaleContent(svg, scale) {
  const side = ICON_SIDE / scale;
  const origin = (ICON_SIDE - side) / 2;
  return svg.replace(
    /viewBox="[^"]*"/,
    `viewBox="${origin} ${origin} ${side} ${side}"`,
  );
}

async function renderPng(svg, sidePx, outputPath, {isOpaque = false} = {}) {
  const sizedSvg = svg.replace(
    '<svg ',
    `<svg width="${sidePx}" height="${sidePx}" `,
  );
  const image = sharp(Buffer.from(sizedSvg));
  await mkdir(path.dirname(outputPath), {recursive: true});
  await (isOpaque ? image.removeAlpha() : image).png().toFile(outputPath);
}

// An adaptive icon shows the middle 72 dp of 108. The splash icon's canvas is
// 288 dp, and the rounded icon takes 96 dp of it, as it does on iOS.
const ANDROID_IMAGES = [
  ['mipmap', 'ic_launcher', 48, roundedIcon],
  ['mipmap', 'ic_launcher_background', 108, background],
  ['mipmap', 'ic_launcher_foreground', 108, scaleContent(mark, 72 / 108)],
  ['drawable', 'ic_notification', 24, scaleContent(mark, 1.5)],
  ['drawable', 'splashscreen_logo', 288, scaleContent(roundedIcon, 96 / 288)],
];

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  for (const [type, name, sideDp, svg] of ANDROID_IMAGES) {
    const outputPath = `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`;
    await renderPng(svg, sideDp * scale, outputPath);
  }
}

for (const scale of [2, 3]) {
  const outputPath = `${IOS_ASSETS}/SplashLogo.imageset/logo@${scale}x.png`;
  await renderPng(roundedIcon, 96 * scale, outputPath);
}

// The App Store refuses an icon with an alpha channel.
await renderPng(icon, 1024, `${IOS_ASSETS}/AppIcon.appiconset/icon.png`, {
  isOpaque: true,
});
await renderPng(icon, 256, 'assets/icon.png');
