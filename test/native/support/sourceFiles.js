import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

// Gradle and CocoaPods write these inside android/, ios/ and modules/.
const OUTPUT_DIRECTORY = /(^|[\\/])(build|Pods)[\\/]/;

export const readText = filePath => readFileSync(filePath, 'utf8');

/** The paths under `directory` that match `pattern`, at any depth. */
export function findFiles(directory, pattern) {
  const names = existsSync(directory)
    ? readdirSync(directory, {recursive: true})
    : [];
  return names
    .filter(name => pattern.test(name) && !OUTPUT_DIRECTORY.test(name))
    .map(name => path.join(directory, name));
}

/** The concatenated text of the files that `findFiles` returns. */
export const readSources = (directory, pattern) =>
  findFiles(directory, pattern).map(readText).join('\n');

/** The sorted, distinct values of the first capture group of `pattern`. */
export function findCaptures(text, pattern) {
  return [
    ...new Set([...text.matchAll(pattern)].map(match => match[1])),
  ].sort();
}
