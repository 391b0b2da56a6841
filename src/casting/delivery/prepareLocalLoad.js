import mime from 'mime';
import {DeliveryError} from '../../server/DeliveryError.js';
import {createFileRoute} from '../../server/routes/createFileRoute.js';
import {DEFAULT_CONTENT_TYPES} from './guessFormat.js';
import {isGoogleCast} from './selectDelivery.js';

const MEDIA_TYPE = /^(video|audio|image)\/[\w.+-]+$/;
// The same containers under the names that TVs know.
const CONTENT_TYPE_ALIASES = {
  'video/quicktime': 'video/mp4',
  'video/x-m4v': 'video/mp4',
  'video/3gpp': 'video/mp4',
  'video/matroska': 'video/x-matroska',
  'audio/m4a': 'audio/mp4',
  'audio/x-m4a': 'audio/mp4',
  'audio/mp3': 'audio/mpeg',
  'audio/x-aac': 'audio/aac',
  'audio/x-flac': 'audio/flac',
  'audio/x-wav': 'audio/wav',
};
const UNSUPPORTED_ON_ALL = /^image\/(?!(jpeg|a?png|gif|bmp|webp)$)|midi/;
// DLNA TVs differ too much to refuse anything before they do.
const UNSUPPORTED_ON_CAST =
  /^video\/(avi|x-msvideo|x-ms-\w+|x-flv|mpeg|mp2p)$|^audio\/(x-ms-wma|x-aiff|amr.*)$/;

function selectContentType(item, fileUri, capabilities) {
  const types = [
    item.mimeType?.toLowerCase(),
    mime.getType(fileUri.split(/[?#]/)[0]),
  ].filter(type => type && type !== 'application/octet-stream');
  const type =
    types.length === 0
      ? DEFAULT_CONTENT_TYPES[item.kind]
      : types.find(candidate => MEDIA_TYPE.test(candidate));
  if (
    !type ||
    UNSUPPORTED_ON_ALL.test(type) ||
    (isGoogleCast(capabilities) && UNSUPPORTED_ON_CAST.test(type))
  ) {
    throw new DeliveryError('unsupportedFormat', `Cannot play ${types[0]}`);
  }
  return CONTENT_TYPE_ALIASES[type] ?? type;
}

/** Null when the file is missing, unreadable or empty. */
async function resolveFile(files, uri) {
  try {
    const fileUri = await files.resolveUri(uri);
    return (await files.getInfo(fileUri))?.size > 0 ? fileUri : null;
  } catch {
    return null;
  }
}

async function publishArt({platform: {files}, item, publisher}) {
  // The thumbnail of a video or photo is often the item's own URI.
  if (!item.artUrl || item.artUrl === item.uri) {
    return null;
  }
  const uri = await resolveFile(files, item.artUrl);
  const contentType = (uri && mime.getType(uri)) ?? DEFAULT_CONTENT_TYPES.photo;
  if (!uri || !contentType.startsWith('image/')) {
    return null;
  }
  const media = {contentType, kind: 'photo'};
  return publisher.publishArt(createFileRoute({files, uri, media}));
}

/**
 * @param {import('./createDelivery.js').LoadContext} context
 * @returns {Promise<import('./createDelivery.js').LoadParts>}
 */
export async function prepareLocalLoad(context) {
  const {platform, item, options, publisher} = context;
  const {files} = platform;
  const uri = await resolveFile(files, item.uri);
  if (!uri) {
    throw new DeliveryError('fileMissing', `${item.uri} is unreadable`);
  }
  const media = {
    contentType: selectContentType(item, uri, options.capabilities),
    kind: item.kind,
    isLive: false,
    isByteSeekable: true,
    subtitleUrl: await publisher.publishSubtitle(options.subtitle),
  };
  return {
    mode: 'local',
    url: await publisher.publishMedia(createFileRoute({files, uri, media})),
    media,
    loadOptions: {artUrl: await publishArt(context)},
  };
}
