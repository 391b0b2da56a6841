// Bundles the scripts in src/browser/injected/ to strings, because Hermes keeps
// no function source. Runs on install; run it again after editing one of them.
import {mkdirSync, renameSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {buildSync} from 'esbuild';
import {minify_sync as minifySync} from 'terser';

// Each entry function is exported by the file of the same name.
const ENTRY_FUNCTION_BY_EXPORT_NAME = {
  DETECTION_SOURCE: 'startDetection',
  FIND_IN_PAGE_SOURCE: 'findInPage',
  PAUSE_MEDIA_SOURCE: 'pauseMedia',
};
const OUTPUT_PATH = 'src/browser/generated/pageScriptSources.js';

// Android 7 updates its WebView up to Chromium 119; 61 allows for stale phones.
const TARGETS = ['chrome61', 'ios16.4'];

/** @returns {string} Statements that call `functionName` with the free variable `scriptArgument`. */
function bundleEntryFunction(functionName) {
  const {outputFiles} = buildSync({
    stdin: {
      contents: `import {${functionName}} from './${functionName}.js';
        ${functionName}(scriptArgument);`,
      resolveDir: 'src/browser/injected',
    },
    bundle: true,
    format: 'esm',
    target: TARGETS,
    // V8 pre-parses a function expression faster than an arrow function.
    supported: {arrow: false},
    write: false,
  });
  // Terser inlines a function that has one caller. In parentheses, V8 compiles
  // it together with that caller instead of parsing it twice.
  return minifySync(outputFiles[0].text, {
    toplevel: true,
    compress: {passes: 3, negate_iife: false},
    format: {wrap_iife: true, ascii_only: true},
  }).code;
}

const moduleText = Object.entries(ENTRY_FUNCTION_BY_EXPORT_NAME)
  .map(
    ([exportName, functionName]) =>
      `export const ${exportName} = ${JSON.stringify(bundleEntryFunction(functionName))};\n`,
  )
  .join('');

// The rename keeps a running bundler from reading a partial file.
mkdirSync(path.dirname(OUTPUT_PATH), {recursive: true});
writeFileSync(`${OUTPUT_PATH}.tmp`, moduleText);
renameSync(`${OUTPUT_PATH}.tmp`, OUTPUT_PATH);
