// Bundles the app as the Gradle and Xcode release builds do, compiles each
// bundle with hermesc, and checks which source files it contains.
// Usage: node scripts/checkReleaseBundles.js [android] [ios]
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const HERMESC_BY_OS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const DEVELOPMENT_SOURCE = /^(bench|dev|scripts|test)\/|^src\/.*\.test\.jsx?$/;

function runCommand(executable, args) {
  execFileSync(executable, args, {
    stdio: 'inherit',
    env: {...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1'},
  });
}

function createBundle(platformName, bundlePath) {
  runCommand(process.execPath, [
    'node_modules/expo/bin/cli',
    'export:embed',
    `--platform=${platformName}`,
    `--entry-file=${path.resolve('index.js')}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function compileBundle(bundlePath, bytecodePath) {
  runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMESC_BY_OS[process.platform]}`,
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
  );
}

/** The bundle's source files, relative to the project root. */
function listSources(bundlePath) {
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.map(source =>
    source.replace(process.cwd(), '').replaceAll('\\', '/').replace(/^\//, ''),
  );
}

function checkSources(platformName, sources) {
  // Also proves that the paths have the form that DEVELOPMENT_SOURCE expects.
  assert.ok(
    sources.includes('src/platform/createPhonePlatform.js'),
    `The ${platformName} bundle lacks the phone's platform`,
  );
  assert.ok(
    sources.includes(
      `node_modules/react-native-webview/src/WebView.${platformName}.tsx`,
    ),
    `The ${platformName} bundle lacks the patched react-native-webview source`,
  );
  assert.deepEqual(
    sources.filter(source => DEVELOPMENT_SOURCE.test(source)),
    [],
    `The ${platformName} bundle contains development code`,
  );
}

const requestedPlatforms = process.argv.slice(2);
const platformNames =
  requestedPlatforms.length > 0 ? requestedPlatforms : ['android', 'ios'];

for (const platformName of platformNames) {
  const outputDirectory = path.resolve('build/release', platformName);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, {recursive: true});

  createBundle(platformName, bundlePath);
  const sources = listSources(bundlePath);
  checkSources(platformName, sources);
  compileBundle(bundlePath, bytecodePath);

  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${platformName}: ${sources.length} source files, ${megabytes} MB of bytecode`,
  );
}
