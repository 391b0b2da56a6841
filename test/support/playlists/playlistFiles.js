export const HOUR_MS = 60 * 60 * 1000;

/** @param {{name: string, group?: string, tvgId?: string, url?: string}[]} channels */
export function writePlaylist(channels) {
  const entries = channels.map(
    ({name, group = '', tvgId = '', url}) =>
      `#EXTINF:-1 tvg-id="${tvgId}" group-title="${group}",${name}\n` +
      `${url ?? `http://127.0.0.1/${encodeURIComponent(name)}.m3u8`}\n`,
  );
  return `#EXTM3U\n${entries.join('')}`;
}

const formatTime = timeMs =>
  new Date(timeMs).toISOString().replace(/\D/g, '').slice(0, 14);

/**
 * Gives each channel two-hour programmes, the first of which is half over.
 *
 * @param {{id: string, name?: string, titles: string[]}[]} channels
 */
export function writeGuide(channels) {
  const firstStart = Date.now() - HOUR_MS;
  const getTime = index => formatTime(firstStart + index * 2 * HOUR_MS);
  const elements = channels.flatMap(({id, name = id, titles}) => [
    `<channel id="${id}"><display-name>${name}</display-name></channel>`,
    ...titles.map(
      (title, index) =>
        `<programme start="${getTime(index)}" stop="${getTime(index + 1)}" channel="${id}"><title>${title}</title><desc>About ${title}</desc></programme>`,
    ),
  ]);
  return `<tv>${elements.join('\n')}</tv>`;
}
