import {useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {parsePlaylistForm} from '../../playlists/playlistDraft.js';

/**
 * The state of the add and edit form. Unmounting cancels a running import.
 *
 * @param {object} options
 * @param {{name: string, url: string | null, file: object | null, epgUrl: string}} options.initialFields
 * @param {import('../../playlists/playlistTypes.js').Playlist} [options.playlist] The one being edited.
 * @param {(draft: object, options: object) => Promise<import('../../playlists/playlistTypes.js').ImportResult>} options.saveDraft
 * @param {(playlist: import('../../playlists/playlistTypes.js').Playlist) => void} options.onSaved
 */
export function usePlaylistForm({initialFields, playlist, saveDraft, onSaved}) {
  const [fields, setFields] = useState(initialFields);
  const [fieldErrors, setFieldErrors] = useState({});
  const [importError, setImportError] = useState(null);
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function setField(name, value) {
    setFields(previous => ({...previous, [name]: value}));
    setFieldErrors(previous => ({...previous, [name]: undefined}));
    setImportError(null);
  }

  async function submitForm() {
    const {draft, errors = {}} = parsePlaylistForm(fields, playlist);
    setFieldErrors(errors);
    if (!draft || controllerRef.current) {
      return;
    }
    Keyboard.dismiss();
    controllerRef.current = new AbortController();
    setImportError(null);
    setProgress({loadedBytes: 0, totalBytes: null});
    const result = await saveDraft(draft, {
      signal: controllerRef.current.signal,
      onProgress: setProgress,
    });
    controllerRef.current = null;
    setProgress(null);
    if (result.playlist) {
      onSaved(result.playlist);
    } else if (result.error) {
      setImportError({...result.error, url: draft.source.url});
    }
  }

  return {
    fields,
    fieldErrors,
    importError,
    progress,
    isChanged: Object.keys(fields).some(
      name => fields[name] !== initialFields[name],
    ),
    setField,
    submitForm,
    cancelImport: () => controllerRef.current?.abort(),
  };
}
