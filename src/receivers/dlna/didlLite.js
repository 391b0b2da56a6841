import {getDlnaContentFeatures} from '../../formats/dlnaFeatures.js';
import {parseHttpUrl} from '../../utils/urls.js';
import {formatUpnpTime} from './upnpTime.js';
import {escapeXmlText, getText, listElements, parseXml} from './xml.js';

const MAX_TEXT_LENGTH = 256;

const NAMESPACE_ATTRIBUTES = [
  'xmlns="urn:schemas-upnp-org:metadata-1-0/DIDL-Lite/"',
  'xmlns:dc="http://purl.org/dc/elements/1.1/"',
  'xmlns:upnp="urn:schemas-upnp-org:metadata-1-0/upnp/"',
  'xmlns:sec="http://www.sec.co.kr/"',
].join(' ');

const UPNP_CLASSES = {
  video: 'object.item.videoItem',
  audio: 'object.item.audioItem.musicTrack',
  photo: 'object.item.imageItem.photo',
};

function createElement(name, text, attributes = '') {
  return text ? `<${name}${attributes}>${escapeXmlText(text)}</${name}>` : '';
}

const createLabelElement = (name, text) =>
  createElement(name, text?.slice(0, MAX_TEXT_LENGTH));

function createMediaResource({url, contentType, options}) {
  // A site chooses the content type, and it goes into an attribute.
  const mimeType = /^[\w.+-]+\/[\w.+-]+/.exec(contentType)?.[0] ?? '*';
  const features = getDlnaContentFeatures(options);
  const duration =
    options.durationSec && !options.isLive
      ? ` duration="${formatUpnpTime(options.durationSec)}"`
      : '';
  const protocolInfo = ` protocolInfo="http-get:*:${mimeType}:${features}"`;
  return createElement('res', url, protocolInfo + duration);
}

/**
 * @param {import('../receiverTypes.js').LoadItem} item
 * @returns {string} The DIDL-Lite document for `CurrentURIMetaData`.
 */
export function createDidlLite(item) {
  const {kind = 'video', title, artist, album, artUrl} = item.options;
  const elements = [
    createLabelElement('dc:title', title?.trim() || 'Beamlet'),
    createElement('upnp:class', UPNP_CLASSES[kind]),
    createLabelElement('upnp:artist', artist),
    createLabelElement('upnp:album', album),
    createElement('upnp:albumArtURI', parseHttpUrl(artUrl)?.href),
    createMediaResource(item),
    // LG reads subtitles from a second resource, Samsung from its own element.
    createElement(
      'res',
      item.subtitleUrl,
      ' protocolInfo="http-get:*:text/srt:*"',
    ),
    createElement('sec:CaptionInfoEx', item.subtitleUrl, ' sec:type="srt"'),
  ];
  return `<DIDL-Lite ${NAMESPACE_ATTRIBUTES}><item id="1" parentID="0" restricted="1">${elements.join('')}</item></DIDL-Lite>`;
}

/**
 * @param {string} metadata What a TV reports, which may be `NOT_IMPLEMENTED`.
 * @returns {{title: string | null, artUrl: string | null}}
 */
export function parseDidlLite(metadata) {
  const [item] = listElements(parseXml(metadata)['DIDL-Lite']?.item);
  return {
    title: getText(item?.title) || null,
    artUrl: getText(item?.albumArtURI) || null,
  };
}
