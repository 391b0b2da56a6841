import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText.jsx';
import {Artwork} from '../../components/Artwork.jsx';
import {Button} from '../../components/Button.jsx';
import {ListRow} from '../../components/ListRow.jsx';
import {Sheet} from '../../components/Sheet.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {getAssetTitle} from '../../media/mediaItems.js';
import {radius, space} from '../../theme/tokens.js';
import {formatCount, joinDetails} from '../../utils/formatText.js';

const MAX_LISTED_FILES = 4;
const MAX_PREVIEW_PHOTOS = 3;
const WORDING_BY_KIND = {
  video: {icon: 'film-outline', label: 'Video', noun: 'video'},
  audio: {icon: 'musical-notes', label: 'Music', noun: 'track'},
};

function formatFileSize(byteCount) {
  return byteCount >= 1e9
    ? `${(byteCount / 1e9).toFixed(1)} GB`
    : `${Math.max(byteCount / 1e6, 0.1).toFixed(byteCount < 1e7 ? 1 : 0)} MB`;
}

function describeOffer({playableFiles, photos, playlistFile}) {
  const counts = Object.entries(WORDING_BY_KIND).map(([kind, {noun}]) => {
    const fileCount = playableFiles.filter(file => file.kind === kind).length;
    return fileCount > 0 && formatCount(fileCount, noun);
  });
  return joinDetails(
    ...counts,
    photos.length > 0 && formatCount(photos.length, 'photo'),
    playlistFile && '1 playlist',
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

function PlayableActions({files, onDone}) {
  const {fileIntake} = useServices().media;
  const [runningAction, setRunningAction] = useState(null);

  const getActionProps = actionName => ({
    isBusy: runningAction === actionName,
    disabled: runningAction !== null && runningAction !== actionName,
    async onPress() {
      setRunningAction(actionName);
      await fileIntake[actionName](files);
      onDone();
    },
    style: styles.action,
  });

  return (
    <View style={styles.actions}>
      <Button label="Cast" icon="cast" {...getActionProps('castFiles')} />
      <Button
        label="Add to Up Next"
        icon="playlist-add"
        variant="secondary"
        {...getActionProps('queueFiles')}
      />
    </View>
  );
}

function PhotoPreviews({photos}) {
  const height = photos.length === 1 ? 200 : 114;
  return (
    <View style={styles.previews}>
      {photos.slice(0, MAX_PREVIEW_PHOTOS).map(photo => (
        <Artwork
          key={photo.id}
          uri={photo.thumbnailUri}
          title={photo.fileName}
          icon="image-outline"
          style={[styles.preview, {height}]}
        />
      ))}
    </View>
  );
}

/**
 * What to do with files that were shared or opened.
 *
 * @param {object} props
 * @param {import('../../media/files/createFileIntake.js').FileOffer} props.offer
 * @param {() => void} props.onCastPhotos
 * @param {() => void} props.onAddPlaylist
 */
export function FileOfferSheet({offer, onCastPhotos, onAddPlaylist, close}) {
  const {playableFiles, photos, playlistFile} = offer;
  const hasPlayableFiles = playableFiles.length > 0;
  const closeThenCall = callback => () => {
    close();
    callback();
  };
  return (
    <Sheet title="Send to your TV" subtitle={describeOffer(offer)}>
      <FileRows files={playableFiles} />
      {hasPlayableFiles && (
        <PlayableActions files={playableFiles} onDone={close} />
      )}
      {photos.length > 0 && (
        <View style={[styles.group, hasPlayableFiles && styles.laterGroup]}>
          <PhotoPreviews photos={photos} />
          <Button
            label={photos.length === 1 ? 'Cast photo' : 'Cast photos'}
            icon="cast"
            variant={hasPlayableFiles ? 'secondary' : 'primary'}
            onPress={closeThenCall(onCastPhotos)}
          />
        </View>
      )}
      {playlistFile && (
        <ListRow
          icon="tv-outline"
          title="Add playlist"
          subtitle={playlistFile.name}
          trailingIcon="chevron-forward"
          onPress={closeThenCall(onAddPlaylist)}
          style={styles.laterGroup}
        />
      )}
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
  group: {gap: space.lg, paddingHorizontal: space.gutter},
  laterGroup: {marginTop: space.lg},
  previews: {flexDirection: 'row', gap: space.sm},
  preview: {flex: 1},
});
