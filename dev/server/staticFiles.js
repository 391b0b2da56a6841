import {createReadStream} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import mime from 'mime';
import parseRange from 'range-parser';

const FILE_BY_PATHNAME = {
  '/': 'dev/shell/index.html',
  '/phone': 'dev/shell/phone.html',
  '/site/': 'dev/site/index.html',
  '/site/hls.js': 'node_modules/hls.js/dist/hls.min.js',
};
const DIRECTORY_BY_PREFIX = {
  shell: 'dev/shell',
  site: 'dev/site',
  samples: 'dev/samples',
  files: 'build/preview-files',
};
// Lets the preview's web view run its script before the page's own scripts.
const DOCUMENT_START_SCRIPT =
  '<script>frameElement?.dispatchEvent(new Event("documentstart"))</script>';

/**
 * @param {string} url A URL or path on the dev server.
 * @returns {string | null} The local path; null when Metro serves `url`.
 */
export function resolveFilePath(url) {
  const {pathname} = new URL(url, 'http://localhost');
  const [, prefix, ...segments] = pathname.split('/');
  if (Object.hasOwn(FILE_BY_PATHNAME, pathname)) {
    return FILE_BY_PATHNAME[pathname];
  }
  if (!Object.hasOwn(DIRECTORY_BY_PREFIX, prefix)) {
    return null;
  }
  // Joining onto the root first drops `..` segments that decoding reveals.
  const relativePath = path.join('/', ...segments.map(decodeURIComponent));
  return path.join(DIRECTORY_BY_PREFIX[prefix], relativePath);
}

/** Answers GET and HEAD for a file, with single ranges. */
export async function sendFile(request, response, filePath) {
  const stats = await fs.stat(filePath).catch(() => null);
  if (!stats?.isFile()) {
    response.writeHead(404).end('Not found');
    return;
  }
  response.setHeader('Content-Type', mime.getType(filePath) ?? 'text/plain');
  if (filePath.endsWith('.html')) {
    const html = await fs.readFile(filePath, 'utf8');
    response.end(html.replace('<head>', `<head>${DOCUMENT_START_SCRIPT}`));
    return;
  }
  const ranges = parseRange(stats.size, request.headers.range ?? '');
  const range = Array.isArray(ranges) ? ranges[0] : undefined;
  response.setHeader('Accept-Ranges', 'bytes');
  if (range) {
    response.writeHead(206, {
      'Content-Range': `bytes ${range.start}-${range.end}/${stats.size}`,
      'Content-Length': range.end - range.start + 1,
    });
  } else {
    response.writeHead(200, {'Content-Length': stats.size});
  }
  createReadStream(filePath, range).pipe(response);
}
