// Bundles the scripts in src/browser/injected/ to strings, because Hermes keeps
// no function source. Runs on install; run it again after editing one of them.
import {mkdirSync, renameSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {buildSync} from 'esbuild';

const ENTRY_FILE_BY_EXPORT_NAME = {
  DETECTION_SOURCE: 'startDetection.js',
  FIND_IN_PAGE_SOURCE: 'findInPage.js',
  PAUSE_MEDIA_SOURCE: 'pauseMedia.js',
};
const OUTPUT_PATH = 'src/browser/generated/pageScriptSources.js';

// Android 7 updates its WebView up to Chromium 119; 61 allows for stale phones.
const TARGETS = ['chrome61', 'ios16.4'];

function bundleEntryFile(fileName) {
  const {outputFiles} = buildSync({
    entryPoints: [path.join('src/browser/injected', fileName)],
    bundle: true,
    format: 'iife',
    globalName: 'pageScript',
    minify: true,
    target: TARGETS,
    write: false,
  });
  return outputFiles[0].text;
}

const moduleText = Object.entries(ENTRY_FILE_BY_EXPORT_NAME)
  .map(
    ([exportName, fileName]) =>
      `export const ${exportName} = ${JSON.stringify(bundleEntryFile(fileName))};\n`,
  )
  .join('');

// The rename keeps a running bundler from reading a partial file.
mkdirSync(path.dirname(OUTPUT_PATH), {recursive: true});
writeFileSync(`${OUTPUT_PATH}.tmp`, moduleText);
renameSync(`${OUTPUT_PATH}.tmp`, OUTPUT_PATH);
