import {createEmitter} from '../../../src/utils/createEmitter.js';

const JOINED_SEGMENT_SEC = 4;

/**
 * A `Delivery` without a network. An item's URL chooses its fate: the query may
 * hold `mode=relay`, `mode=joined`, `error=<code>` or `variants`.
 */
export function createFakeDelivery() {
  const addressChanges = createEmitter();
  let loadCount = 0;

  function createPreparedLoad(item, options) {
    const query = new URL(item.uri).searchParams;
    const errorCode = delivery.errorCode ?? query.get('error');
    if (errorCode) {
      throw Object.assign(new Error(`Injected ${errorCode}`), {
        code: errorCode,
      });
    }
    const remoteMode =
      query.get('mode') ?? (options.isRelayForced ? 'relay' : 'direct');
    const mode = item.source === 'local' ? 'local' : remoteMode;
    const {startSec = 0} = options;
    const positionOffsetSec =
      mode === 'joined' ? startSec - (startSec % JOINED_SEGMENT_SEC) : 0;
    const phoneUrl = `http://phone.test/${++loadCount}`;
    const hasVariants = query.has('variants');
    const {kind, title, isLive, durationSec} = item;
    return {
      mode,
      url: mode === 'direct' ? item.uri : phoneUrl,
      contentType: 'video/mp4',
      subtitleUrl: options.subtitle ? `${phoneUrl}.vtt` : null,
      positionOffsetSec,
      loadOptions: {
        kind,
        title,
        isLive,
        durationSec: durationSec && durationSec - positionOffsetSec,
        startSec: mode === 'joined' ? 0 : startSec,
      },
      qualities: hasVariants
        ? [
            {id: 'high', height: 1080, bandwidth: 5e6},
            {id: 'low', height: 360, bandwidth: 8e5},
          ]
        : [],
      audioRenditions: hasVariants
        ? [
            {id: 'en', name: 'English', language: 'en', isDefault: true},
            {id: 'sv', name: 'Svenska', language: 'sv', isDefault: false},
          ]
        : [],
      getFailureCode: () => delivery.failureCode,
      release: () => delivery.publishedUrls.delete(phoneUrl),
      phoneUrl,
    };
  }

  const delivery = {
    /** Makes every `prepareLoad` reject. */
    errorCode: null,
    /** What the media server saw of a load that the TV failed. */
    failureCode: null,
    subtitleTextByUrl: {},
    /** The options of each `prepareLoad` call. */
    preparedOptions: [],
    publishedUrls: new Set(),
    changeAddress: addressChanges.emit,
    subscribeToAddressChange: addressChanges.subscribe,

    async prepareLoad(item, options) {
      delivery.preparedOptions.push(options);
      const prepared = createPreparedLoad(item, options);
      delivery.publishedUrls.add(prepared.phoneUrl);
      return prepared;
    },
    async prepareDirectLoad(item) {
      const isDirect =
        item.source !== 'local' && !/mode=|error=/.test(item.uri);
      return isDirect && !delivery.errorCode
        ? createPreparedLoad(item, {})
        : null;
    },
    async fetchSubtitleBytes(_item, url) {
      if (!(url in delivery.subtitleTextByUrl)) {
        throw new Error(`No subtitle track at ${url}`);
      }
      return new TextEncoder().encode(delivery.subtitleTextByUrl[url]);
    },
    endSession: async () => delivery.publishedUrls.clear(),
  };
  return delivery;
}
