import {execFile} from 'node:child_process';
import {createHash} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readFile, rename} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';

const OUTPUT_DIRECTORY = path.resolve('build/kotlin');

/**
 * Compiles Kotlin files with the `kotlinc` on PATH into a jar that includes the
 * Kotlin runtime. The jar is cached by the files' content. A warning is an error.
 *
 * @param {string[]} sourcePaths
 * @returns {Promise<string>} The jar's path, for `java -cp`.
 */
export async function compileKotlin(sourcePaths) {
  const hash = createHash('sha256');
  for (const sourcePath of sourcePaths) {
    hash.update(await readFile(sourcePath));
  }
  const jarName = hash.digest('hex').slice(0, 16);
  const jarPath = path.join(OUTPUT_DIRECTORY, `${jarName}.jar`);
  if (!existsSync(jarPath)) {
    const partialPath = path.join(
      OUTPUT_DIRECTORY,
      `${jarName}-${process.pid}.jar`,
    );
    await mkdir(OUTPUT_DIRECTORY, {recursive: true});
    await promisify(execFile)('kotlinc', [
      ...sourcePaths,
      '-Werror',
      '-include-runtime',
      '-d',
      partialPath,
    ]);
    await rename(partialPath, jarPath);
  }
  return jarPath;
}
