import sharp from 'sharp';

const IMAGES_PER_SHEET = 10;
const SHEET_WIDTH = 2000;
const GAP = 16;

/**
 * Tiles screenshots of equal size into `<pathPrefix>-<number>.png`.
 *
 * @param {string[]} filePaths
 * @param {string} pathPrefix
 */
export async function writeContactSheets(filePaths, pathPrefix) {
  for (let start = 0; start < filePaths.length; start += IMAGES_PER_SHEET) {
    const sheetPaths = filePaths.slice(start, start + IMAGES_PER_SHEET);
    const {width, height} = await sharp(sheetPaths[0]).metadata();
    const columnCount = width > height ? 3 : 5;
    const tileWidth = Math.floor(SHEET_WIDTH / columnCount) - GAP;
    const tiles = await Promise.all(
      sheetPaths.map(filePath => sharp(filePath).resize(tileWidth).toBuffer()),
    );
    const outputPath = `${pathPrefix}-${start / IMAGES_PER_SHEET + 1}.png`;
    const join = {across: columnCount, shim: GAP, background: '#9A98A4'};
    await (tiles.length > 1 ? sharp(tiles, {join}) : sharp(tiles[0]))
      .png()
      .toFile(outputPath);
    console.log(outputPath);
  }
}
