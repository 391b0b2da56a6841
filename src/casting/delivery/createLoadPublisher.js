import {
  convertToVtt,
  convertVttToSrt,
  shiftVtt,
} from '../../formats/subtitles.js';
import {createTextRoute} from '../../server/routes/createTextRoute.js';
import {isGoogleCast} from './selectDelivery.js';

const SUBTITLE_TYPES = {vtt: 'text/vtt', srt: 'text/srt'};

async function shiftSubtitle({text, format}, offsetSec) {
  if (offsetSec === 0 || text.trim() === '') {
    return text;
  }
  const bytes = new TextEncoder().encode(text);
  const vttText = await convertToVtt(bytes, {encoding: 'utf-8'});
  const shiftedText = await shiftVtt(vttText, offsetSec);
  return format === 'srt' ? convertVttToSrt(shiftedText) : shiftedText;
}

/** @typedef {ReturnType<typeof createLoadPublisher>} LoadPublisher */

/**
 * Publishes the URLs of one load, which expire together.
 *
 * @param {import('../../receivers/receiverTypes.js').ReceiverCapabilities} capabilities
 * @param {(route: import('../../server/createMediaServer.js').Route) => Promise<import('../../server/createMediaServer.js').Publication>} publishRoute
 */
export function createLoadPublisher(capabilities, publishRoute) {
  const publications = [];
  let mediaPublication = null;

  async function publish(route) {
    const publication = await publishRoute(route);
    publications.push(publication);
    return publication;
  }

  return {
    publishArt: async route => (await publish(route)).url,

    async publishMedia(route) {
      mediaPublication = await publish(route);
      return mediaPublication.url;
    },

    /** `streamStartSec` is the item's position at which the TV's clock reads zero. */
    async publishSubtitle(subtitle, streamStartSec = 0) {
      if (!subtitle) {
        return null;
      }
      const route = createTextRoute({
        fileName: `media.${subtitle.format}`,
        text: await shiftSubtitle(subtitle, -streamStartSec),
        contentType: `${SUBTITLE_TYPES[subtitle.format]}; charset=utf-8`,
      });
      return (await publish(route)).url;
    },

    isMediaBeingFetched: () => mediaPublication?.hasBeenRequested() ?? false,

    getFailureCode(receiverCode) {
      if (!mediaPublication || mediaPublication.hasBeenRequested()) {
        return mediaPublication?.getRecentError()?.code ?? null;
      }
      // A DLNA TV refuses a declared type without fetching. A Cast TV fetches
      // first, and reports an unreachable URL as an unsupported source.
      const isTypeRefused =
        receiverCode === 'unsupportedFormat' && !isGoogleCast(capabilities);
      return isTypeRefused ? null : 'phoneUnreachable';
    },

    release() {
      publications.forEach(publication => publication.release());
    },
  };
}
