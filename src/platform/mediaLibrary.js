import {requireOptionalNativeModule} from 'expo';
import {
  addListener,
  AssetField,
  getPermissionsAsync,
  MediaType,
  presentPermissionsPicker,
  Query,
  requestPermissionsAsync,
} from 'expo-media-library';
import {Platform} from 'react-native';

// Null on iOS, where apps cannot read the files of the Music library.
const musicLibrary = requireOptionalNativeModule('MusicLibrary');

const IS_WRITE_ONLY = false;
const MEDIA_TYPE_BY_KIND = {video: MediaType.VIDEO, photo: MediaType.IMAGE};
// On Android a downloaded file has no creation time, and would be listed last.
const SORT_FIELD =
  Platform.OS === 'android'
    ? AssetField.MODIFICATION_TIME
    : AssetField.CREATION_TIME;

async function readPermission(kind, callPermissionApi) {
  if (kind === 'audio' && !musicLibrary) {
    return 'unavailable';
  }
  const {status, accessPrivileges} = await callPermissionApi(
    IS_WRITE_ONLY,
    kind === 'audio' ? ['audio'] : ['photo', 'video'],
  );
  if (status === 'granted') {
    return accessPrivileges === 'limited' ? 'limited' : 'granted';
  }
  return status === 'undetermined' ? 'notAsked' : 'denied';
}

async function queryPictures(kind, {offset, limit}) {
  const rows = await new Query()
    .eq(AssetField.MEDIA_TYPE, MEDIA_TYPE_BY_KIND[kind])
    .orderBy({key: SORT_FIELD, ascending: false})
    .offset(offset)
    .limit(limit)
    .exeForMetadata();
  // An id is a content:// or ph:// URI. expo-image draws a frame for a video's.
  return rows.map(row => ({
    id: row.id,
    kind,
    uri: row.id,
    thumbnailUri: row.id,
    fileName: row.filename ?? '',
    durationSec: row.duration ? row.duration / 1000 : null,
    height: row.height,
    createdAtMs: row.creationTime ?? row.modificationTime,
  }));
}

/** @type {import('../media/mediaTypes.js').MediaLibrary} */
export const mediaLibrary = {
  getPermission: kind => readPermission(kind, getPermissionsAsync),
  requestPermission: kind => readPermission(kind, requestPermissionsAsync),
  selectMoreAssets: () => presentPermissionsPicker(['photo', 'video']),
  queryAssets: (kind, range) =>
    kind === 'audio'
      ? musicLibrary.queryTracks(range.offset, range.limit)
      : queryPictures(kind, range),
  queryAlbums: ({offset, limit}) => musicLibrary.queryAlbums(offset, limit),
  queryAlbumTracks: albumId => musicLibrary.queryAlbumTracks(albumId),
  subscribeToChanges(listener) {
    const subscription = addListener(() => listener());
    return () => subscription.remove();
  },
};
