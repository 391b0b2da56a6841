import {existsSync} from 'node:fs';
import path from 'node:path';
import {chromium} from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(directory =>
    EXECUTABLE_NAMES.map(name => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH; set CHROMIUM_PATH');
  }
  return executablePath;
}

/**
 * Launches headless Chromium with name resolution limited to loopback.
 *
 * @param {{args?: string[], hostRules?: string[]}} [options] `hostRules` are
 *   resolver rules such as `MAP ads.example 127.0.0.1:8000`.
 * @returns {Promise<import('playwright-core').Browser>}
 */
export function launchChromium({args = [], hostRules = []} = {}) {
  const resolverRules = [
    ...hostRules,
    'MAP * ~NOTFOUND',
    'EXCLUDE localhost',
    'EXCLUDE *.localhost',
    'EXCLUDE 127.0.0.*',
  ];
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--autoplay-policy=no-user-gesture-required',
      '--disable-quic',
      '--no-proxy-server',
      `--host-resolver-rules=${resolverRules.join(',')}`,
      ...args,
    ],
  });
}
