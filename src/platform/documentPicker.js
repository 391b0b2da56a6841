import {getDocumentAsync} from 'expo-document-picker';

// File providers report .srt, .vtt and .m3u under many types or none, so a
// filter would hide valid files.
const MIME_TYPES_BY_KIND = {
  subtitle: ['*/*'],
  playlist: ['*/*'],
  media: ['video/*', 'audio/*', 'image/*'],
};

/** @type {import('./platformTypes.js').DocumentPicker} */
export const documentPicker = {
  async pickFiles({kind, allowsMultiple = false}) {
    const {assets} = await getDocumentAsync({
      type: MIME_TYPES_BY_KIND[kind],
      multiple: allowsMultiple,
      // The library copies on the main thread, which a large video would block.
      copyToCacheDirectory: false,
    });
    return (assets ?? []).map(({uri, name, mimeType, size}) => ({
      uri,
      name,
      mimeType: mimeType ?? null,
      size: size ?? null,
    }));
  },
};
