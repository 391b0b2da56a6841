import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.js';
import {useSheets} from '../../context/SheetContext.jsx';
import {createPhotoAsset} from '../../media/mediaItems.js';
import {AddPlaylistSheet} from '../playlists/AddPlaylistSheet.jsx';
import {FileOfferSheet} from './FileOfferSheet.jsx';

/** Opens a sheet for each set of shared or opened files. Mounted once, at the root. */
export function ShareIntakeHost() {
  const {fileIntake, photoViewer} = useServices().media;
  const offer = useStore(fileIntake.store, state => state.offer);
  const {openSheet} = useSheets();
  const navigation = useNavigation();

  useEffect(() => {
    if (offer === null) {
      return;
    }
    fileIntake.dismissOffer();
    const {mediaFiles, playlistFiles} = offer;

    function addPlaylist(file) {
      openSheet(AddPlaylistSheet, {file});
    }
    async function castMediaFiles() {
      if (mediaFiles.every(file => file.kind === 'photo')) {
        photoViewer.openPhotos(mediaFiles.map(createPhotoAsset), 0);
        photoViewer.castPhoto();
        navigation.navigate('PhotoViewer', undefined, {pop: true});
      } else {
        await fileIntake.castFiles(mediaFiles);
      }
    }

    if (mediaFiles.length === 0 && playlistFiles.length === 1) {
      addPlaylist(playlistFiles[0]);
    } else {
      openSheet(FileOfferSheet, {
        offer,
        onCast: castMediaFiles,
        onQueue: () => fileIntake.queueFiles(mediaFiles),
        onAddPlaylist: addPlaylist,
      });
    }
  }, [offer, fileIntake, photoViewer, openSheet, navigation]);

  return null;
}
