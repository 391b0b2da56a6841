import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText.jsx';
import {Artwork} from '../../components/Artwork.jsx';
import {Button} from '../../components/Button.jsx';
import {ListRow} from '../../components/ListRow.jsx';
import {Sheet} from '../../components/Sheet.jsx';
import {getAssetTitle} from '../../media/mediaItems.js';
import {radius, space} from '../../theme/tokens.js';
import {formatCount, joinDetails} from '../../utils/formatText.js';

const MAX_LISTED_FILES = 4;
const MAX_PREVIEW_PHOTOS = 3;
const WORDING_BY_KIND = {
  video: {icon: 'film-outline', label: 'Video', noun: 'video'},
  photo: {icon: 'image-outline', label: 'Photo', noun: 'photo'},
  audio: {icon: 'musical-notes', label: 'Music', noun: 'track'},
};

function formatFileSize(byteCount) {
  return byteCount >= 1e9
    ? `${(byteCount / 1e9).toFixed(1)} GB`
    : `${Math.max(byteCount / 1e6, 0.1).toFixed(byteCount < 1e7 ? 1 : 0)} MB`;
}

function describeOffer({mediaFiles, playlistFiles}) {
  const counts = Object.entries(WORDING_BY_KIND).map(([kind, {noun}]) => {
    const fileCount = mediaFiles.filter(file => file.kind === kind).length;
    return fileCount > 0 && formatCount(fileCount, noun);
  });
  return joinDetails(
    ...counts,
    playlistFiles.length > 0 && formatCount(playlistFiles.length, 'playlist'),
  );
}

function FileRows({files}) {
  const hiddenCount = files.length - MAX_LISTED_FILES;
  return (
    <>
      {files.slice(0, MAX_LISTED_FILES).map(file => (
        <ListRow
          key={file.uri}
          title={getAssetTitle({fileName: file.name})}
          subtitle={joinDetails(
            WORDING_BY_KIND[file.kind].label,
            file.size && formatFileSize(file.size),
          )}
          lineCount={2}
          leading={
            <Artwork
              uri={file.kind === 'photo' ? file.uri : null}
              title={file.name}
              icon={WORDING_BY_KIND[file.kind].icon}
              style={styles.fileIcon}
            />
          }
        />
      ))}
      {hiddenCount > 0 && (
        <AppText color="textSecondary" style={styles.hiddenCount}>
          and {hiddenCount} more
        </AppText>
      )}
    </>
  );
}

function PhotoPreviews({files}) {
  const height = files.length === 1 ? 200 : 114;
  return (
    <View style={styles.previews}>
      {files.slice(0, MAX_PREVIEW_PHOTOS).map(file => (
        <Artwork
          key={file.uri}
          uri={file.uri}
          title={file.name}
          icon={WORDING_BY_KIND.photo.icon}
          style={[styles.preview, {height}]}
        />
      ))}
    </View>
  );
}

function MediaActions({onCast, onQueue, onDone}) {
  const [runningAction, setRunningAction] = useState(null);

  const getActionProps = (actionName, runAction) => ({
    isBusy: runningAction === actionName,
    disabled: runningAction !== null && runningAction !== actionName,
    async onPress() {
      setRunningAction(actionName);
      await runAction();
      onDone();
    },
    style: styles.action,
  });

  return (
    <View style={styles.actions}>
      <Button label="Cast" icon="cast" {...getActionProps('cast', onCast)} />
      <Button
        label="Add to Up Next"
        icon="playlist-add"
        variant="secondary"
        {...getActionProps('queue', onQueue)}
      />
    </View>
  );
}

/**
 * What to do with files that were shared or opened. It stays open below the
 * sheet that adds a playlist, so that the other files are not lost.
 *
 * @param {object} props
 * @param {import('../../media/files/createFileIntake.js').FileOffer} props.offer
 * @param {() => Promise<void>} props.onCast
 * @param {() => Promise<void>} props.onQueue
 * @param {(file: import('../../platform/platformTypes.js').PickedFile) => void} props.onAddPlaylist
 */
export function FileOfferSheet({offer, onCast, onQueue, onAddPlaylist, close}) {
  const {mediaFiles, playlistFiles} = offer;
  const hasMedia = mediaFiles.length > 0;
  const hasOnlyPhotos = mediaFiles.every(file => file.kind === 'photo');
  return (
    <Sheet
      title={hasMedia ? 'Send to your TV' : 'Add playlists'}
      subtitle={describeOffer(offer)}>
      {hasMedia && (
        <View style={playlistFiles.length > 0 && styles.abovePlaylists}>
          {hasOnlyPhotos ? (
            <PhotoPreviews files={mediaFiles} />
          ) : (
            <FileRows files={mediaFiles} />
          )}
          <MediaActions onCast={onCast} onQueue={onQueue} onDone={close} />
        </View>
      )}
      {playlistFiles.map(file => (
        <ListRow
          key={file.uri}
          icon="tv-outline"
          title="Add playlist"
          subtitle={file.name}
          trailingIcon="chevron-forward"
          onPress={() => onAddPlaylist(file)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fileIcon: {width: 48, height: 48, borderRadius: radius.thumbnail},
  hiddenCount: {paddingHorizontal: space.gutter, paddingVertical: space.xs},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    marginTop: space.md,
    paddingHorizontal: space.gutter,
  },
  action: {flexGrow: 1},
  abovePlaylists: {marginBottom: space.lg},
  previews: {
    flexDirection: 'row',
    gap: space.sm,
    marginBottom: space.xs,
    paddingHorizontal: space.gutter,
  },
  preview: {flex: 1},
});
