// Checks that Gradle and CocoaPods would link each native dependency and each
// module in modules/. Needs no Android SDK or Xcode.
// Usage: node scripts/checkAutolinking.js
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {existsSync, readdirSync, readFileSync} from 'node:fs';

// The CLI names the iOS platform differently in its two commands.
const PLATFORMS = [
  {name: 'android', expoName: 'android'},
  {name: 'ios', expoName: 'apple'},
];

const runAutolinking = (...args) =>
  execFileSync(
    process.execPath,
    ['node_modules/expo/bin/autolinking', ...args, '--json'],
    {encoding: 'utf8'},
  );

function listLinkedPackages({name, expoName}) {
  const {modules} = JSON.parse(runAutolinking('resolve', '-p', expoName));
  const {dependencies} = JSON.parse(
    runAutolinking('react-native-config', '-p', name),
  );
  return [
    ...modules.map(({packageName}) => packageName),
    ...Object.keys(dependencies),
  ];
}

function hasNativeCode(directory, platformName) {
  return platformName === 'android'
    ? existsSync(`${directory}/android`)
    : readdirSync(directory).some(name => /^ios$|\.podspec$/.test(name));
}

function listNativePackages(platformName) {
  const {dependencies} = JSON.parse(readFileSync('package.json', 'utf8'));
  return [
    ...Object.keys(dependencies).filter(
      name =>
        name !== 'react-native' &&
        hasNativeCode(`node_modules/${name}`, platformName),
    ),
    ...readdirSync('modules').filter(name =>
      hasNativeCode(`modules/${name}`, platformName),
    ),
  ];
}

for (const platform of PLATFORMS) {
  const linkedPackages = listLinkedPackages(platform);
  const nativePackages = listNativePackages(platform.name);
  assert.deepEqual(
    nativePackages.filter(name => !linkedPackages.includes(name)),
    [],
    `Packages with ${platform.name} code are not linked`,
  );

  const {duplicates} = JSON.parse(
    runAutolinking('verify', '-p', platform.name),
  );
  assert.deepEqual(duplicates, [], 'Native packages are installed twice');

  console.log(`${platform.name}: ${nativePackages.length} packages are linked`);
}
