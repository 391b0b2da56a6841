// Writes the list that Settings shows under "Open-source licences".
import fs from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = 'src/settings/generated/licenses.js';
// The dependencies of these packages are mostly build tools, which do not ship.
const TOOLCHAIN_PACKAGES = new Set([
  'expo',
  'expo-image-manipulator',
  'expo-splash-screen',
  'react-native',
  'react-native-worklets',
  '@react-native-vector-icons/common',
]);
// Not a runtime dependency, but the source of the bundled ad blocklist.
const DATA_PACKAGES = ['third-party-web'];

const readManifest = directory =>
  JSON.parse(fs.readFileSync(path.join(directory, 'package.json'), 'utf8'));

function readLicenseText(directory) {
  const fileName = fs
    .readdirSync(directory)
    .find(name => /^licen[cs]e/i.test(name));
  return fileName && fs.readFileSync(path.join(directory, fileName), 'utf8');
}

/** Joins hard-wrapped lines so that paragraphs reflow on a phone. */
const unwrapLines = text =>
  text
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map(paragraph => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');

function collectPackages(names, parentDirectory, licensesByName) {
  for (const name of names.filter(other => !licensesByName.has(other))) {
    const directory = [parentDirectory, '.']
      .map(root => path.join(root, 'node_modules', name))
      .find(fs.existsSync);
    const {license, licenses, dependencies = {}} = readManifest(directory);
    const identifier = license ?? licenses[0].type;
    const text =
      readLicenseText(directory) ?? `Released under the ${identifier} licence.`;
    licensesByName.set(name, {name, identifier, text: unwrapLines(text)});
    if (!TOOLCHAIN_PACKAGES.has(name)) {
      collectPackages(Object.keys(dependencies), directory, licensesByName);
    }
  }
  return licensesByName;
}

const rootNames = [
  ...Object.keys(readManifest('.').dependencies),
  ...DATA_PACKAGES,
];
const licenses = [
  ...collectPackages(rootNames, '.', new Map()).values(),
  {
    name: 'Lato',
    identifier: 'OFL-1.1',
    text: unwrapLines(fs.readFileSync('assets/fonts/OFL.txt', 'utf8')),
  },
].sort((a, b) => a.name.localeCompare(b.name));

fs.mkdirSync(path.dirname(OUTPUT_PATH), {recursive: true});
fs.writeFileSync(
  OUTPUT_PATH,
  `export const LICENSES = ${JSON.stringify(licenses)};\n`,
);
