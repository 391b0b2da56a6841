import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.js';
import {useSheets} from '../../context/SheetContext.jsx';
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

    function addPlaylist() {
      openSheet(AddPlaylistSheet, {file: offer.playlistFile});
    }
    function castPhotos() {
      photoViewer.openPhotos(offer.photos, 0);
      photoViewer.castPhoto();
      navigation.navigate('PhotoViewer');
    }

    if (offer.playableFiles.length + offer.photos.length === 0) {
      addPlaylist();
    } else {
      openSheet(FileOfferSheet, {
        offer,
        onCastPhotos: castPhotos,
        onAddPlaylist: addPlaylist,
      });
    }
  }, [offer, fileIntake, photoViewer, openSheet, navigation]);

  return null;
}
