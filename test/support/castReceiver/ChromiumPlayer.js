import {launchChromium} from '../chromium.js';
import {MediaLoadError} from './tvFetch.js';

const SCRIPT_PATHS = [
  'node_modules/shaka-player/dist/shaka-player.compiled.js',
  'test/support/castReceiver/playerPage.js',
];

export const PLAYER_PAGE_HTML =
  '<!doctype html><meta name="referrer" content="no-referrer"><link rel="icon" href="data:,"><video muted></video>';

/** `ClockPlayer`'s interface on a real decoder: Chromium, with Shaka for HLS. */
export class ChromiumPlayer {
  #browser;
  #page;
  #listeners;
  #positionSec = 0;

  /** @param {{onEnded: () => void, onError: (detailedErrorCode: number) => void}} listeners */
  constructor(listeners) {
    this.#listeners = listeners;
  }

  /**
   * @param {string} pageUrl Serves `PLAYER_PAGE_HTML` on an origin of its own.
   * @param {import('./tvFetch.js').FetchedRequest[]} requests
   */
  async open(pageUrl, requests) {
    this.#browser = await launchChromium();
    this.#page = await this.#browser.newPage();
    await this.#page.exposeFunction('reportEvent', event =>
      this.#handleEvent(event),
    );
    await this.#page.goto(pageUrl);
    for (const path of SCRIPT_PATHS) {
      await this.#page.addScriptTag({path});
    }
    const logRequest = (url, status) =>
      url.startsWith('http') &&
      requests.push({url, kind: 'media', status, body: null});
    this.#page.on('response', response =>
      logRequest(response.url(), response.status()),
    );
  }

  async load({url, isHls, isCorsRequired, startSec}) {
    const source = {url, isHls, isCorsRequired, startSec};
    const result = await this.#callPlayer('load', source);
    if ('errorCode' in result) {
      throw new MediaLoadError(result.errorCode, `Cannot decode ${url}`);
    }
    return result;
  }

  async update(changes) {
    this.#positionSec = await this.#callPlayer('update', changes);
  }

  showSubtitles(vttText) {
    return this.#callPlayer('showSubtitles', vttText);
  }

  async unload() {
    await this.#callPlayer('unload');
    this.#positionSec = 0;
  }

  /** As of the last `timeupdate` event, at most 250 ms ago. */
  getPositionSec() {
    return this.#positionSec;
  }

  getActiveCues() {
    return this.#callPlayer('getActiveCues');
  }

  getDecodedFrameCount() {
    return this.#callPlayer('getDecodedFrameCount');
  }

  close() {
    const browser = this.#browser;
    this.#browser = null;
    return browser?.close();
  }

  async #callPlayer(methodName, argument = null) {
    try {
      return await this.#page.evaluate(
        `player.${methodName}(${JSON.stringify(argument)})`,
      );
    } catch (error) {
      // Closing the browser interrupts the calls in flight.
      if (this.#browser) {
        throw error;
      }
      return {};
    }
  }

  #handleEvent({type, positionSec, errorCode}) {
    if (type === 'position') {
      this.#positionSec = positionSec;
    } else if (type === 'ended') {
      this.#listeners.onEnded();
    } else {
      this.#listeners.onError(errorCode);
    }
  }
}
