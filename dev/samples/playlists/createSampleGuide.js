const MINUTE_MS = 60_000;
const SLOT_MS = 15 * MINUTE_MS;
const SPAN_MS = 20 * 60 * MINUTE_MS;
const DURATIONS_MIN = [60, 30, 90, 45, 60, 120, 30, 75];

const TITLES_BY_CHANNEL_ID = {
  coast: ['Tides and Harbours', 'Coast Tonight', 'The Shipping Hour'],
  city: ['The Morning Report', 'Business Brief', 'City Hall Live'],
  wild: ['Wolves of the North', 'Life in the Reeds', 'Great Migrations'],
  late: ['Midnight Express Train', 'The Long Night', 'Double Feature'],
  classic: ['Piano at Nine', 'Chamber Music', 'The Opera House'],
  kitchen: ['Bread from Scratch', 'Market Day', 'One-Pot Suppers'],
  trail: ['Across the Alps', 'Ridge Walkers', 'Base Camp'],
  sahara: ['رحلة عبر الصحراء', 'حياة الواحات', 'طريق القوافل'],
  kids: ['The Remarkably Long Adventures of a Very Small Goat', 'Story Time'],
};

const formatTime = timeMs =>
  `${new Date(timeMs).toISOString().replace(/\D/g, '').slice(0, 14)} +0000`;

function createProgrammes([channelId, titles], channelIndex, nowMs) {
  const programmes = [];
  let start = Math.floor((nowMs - SPAN_MS) / SLOT_MS + channelIndex) * SLOT_MS;
  for (let index = channelIndex; start < nowMs + SPAN_MS; index += 1) {
    const title = titles[index % titles.length];
    const stop =
      start + DURATIONS_MIN[index % DURATIONS_MIN.length] * MINUTE_MS;
    programmes.push(
      `<programme start="${formatTime(start)}" stop="${formatTime(stop)}" channel="${channelId}">`,
      `<title>${title}</title>`,
      `<desc>Part ${index + 1} of the series, with reports from the field and guests in the studio.</desc>`,
      '</programme>',
    );
    start = stop;
  }
  return programmes.join('');
}

/** @returns {string} An XMLTV guide for channels.m3u, around `nowMs`. */
export function createSampleGuide(nowMs) {
  const channels = Object.entries(TITLES_BY_CHANNEL_ID).map((entry, index) =>
    createProgrammes(entry, index, nowMs),
  );
  return `<tv>${channels.join('\n')}</tv>`;
}
