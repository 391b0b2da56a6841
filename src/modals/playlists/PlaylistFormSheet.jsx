import {View} from 'react-native';
import {createCastItem, HLS_CONTENT_TYPE} from '../../casting/castItem.js';
import {AppText} from '../../components/AppText.jsx';
import {Banner} from '../../components/Banner.jsx';
import {Button} from '../../components/Button.jsx';
import {Icon} from '../../components/Icon.jsx';
import {Sheet} from '../../components/Sheet.jsx';
import {TextField} from '../../components/TextField.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {useSheets} from '../../context/SheetContext.jsx';
import {createThemedStyles} from '../../context/ThemeContext.jsx';
import {radius, space} from '../../theme/tokens.js';
import {getDisplayHost} from '../../utils/urls.js';
import {ConfirmSheet} from '../ConfirmSheet.jsx';
import {LockedState} from '../pin/LockedState.jsx';
import {ImportProgress} from './ImportProgress.jsx';

function FileField({fileName, isDisabled, onChange}) {
  const styles = useStyles();
  const {documentPicker} = useServices().platform;

  async function pickFile() {
    const [file] = await documentPicker.pickFiles({kind: 'playlist'});
    if (file) {
      onChange(file);
    }
  }

  return (
    <View style={styles.file}>
      <Icon name="document-text-outline" color="accentText" />
      <AppText variant="bodyBold" numberOfLines={1} style={styles.fileName}>
        {fileName}
      </AppText>
      <Button
        variant="text"
        label="Change"
        aria-label="Choose another file"
        disabled={isDisabled}
        onPress={pickFile}
      />
    </View>
  );
}

function FormFooter({form, submitLabel, close}) {
  const styles = useStyles();
  const {session} = useServices().casting;
  const {fields, importError, progress} = form;

  function castStream() {
    close();
    session.castItem(
      createCastItem({
        source: 'web',
        uri: importError.url,
        title: fields.name.trim() || getDisplayHost(importError.url),
        mimeType: HLS_CONTENT_TYPE,
      }),
    );
  }

  if (progress) {
    return (
      <ImportProgress
        progress={progress}
        onCancel={form.cancelImport}
        style={styles.progress}
      />
    );
  }
  if (importError?.code === 'hlsStream' && importError.url) {
    return (
      <>
        <Banner
          icon="videocam-outline"
          title="This is a video, not a playlist"
          message="It has no channels to add, but your TV can play it."
        />
        <Button label="Cast it" icon="cast" onPress={castStream} />
      </>
    );
  }
  return (
    <>
      {importError && (
        <Banner
          isError
          icon="alert-circle"
          title="Couldn't load the playlist"
          message={importError.message}
        />
      )}
      <Button
        label={importError ? 'Retry' : submitLabel}
        onPress={form.submitForm}
      />
    </>
  );
}

/**
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.submitLabel
 * @param {ReturnType<typeof import('./usePlaylistForm.js').usePlaylistForm>} props.form
 * @param {string} [props.fileName] Shown until the viewer chooses a file.
 * @param {string} props.guideHint
 * @param {boolean} [props.isLocked] Hides the fields and keeps what was typed.
 */
export function PlaylistFormSheet({
  title,
  submitLabel,
  form,
  fileName,
  guideHint,
  isLocked = false,
  close,
}) {
  const styles = useStyles();
  const {openSheet} = useSheets();
  const {fields, fieldErrors, setField} = form;
  const isBusy = form.progress !== null;

  const getFieldProps = name => ({
    value: fields[name],
    error: fieldErrors[name],
    readOnly: isBusy,
    enterKeyHint: 'done',
    onChangeText: text => setField(name, text),
    onSubmitEditing: form.submitForm,
  });

  function confirmDiscard() {
    openSheet(ConfirmSheet, {
      title: 'Discard your changes?',
      message: "What you entered here won't be saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      onConfirm: close,
    });
  }

  return (
    <Sheet
      title={title}
      onCloseRequest={form.isChanged ? confirmDiscard : undefined}>
      {isLocked ? (
        <LockedState subject="playlist" isInSheet />
      ) : (
        <View style={styles.content}>
          {fields.url === null ? (
            <FileField
              fileName={fields.file?.name ?? fileName}
              isDisabled={isBusy}
              onChange={file => setField('file', file)}
            />
          ) : (
            <TextField
              label="Playlist URL"
              placeholder="https://example.com/channels.m3u"
              inputMode="url"
              {...getFieldProps('url')}
            />
          )}
          <TextField
            label="Name (optional)"
            placeholder="Home channels"
            autoCapitalize="sentences"
            maxLength={80}
            {...getFieldProps('name')}
          />
          <TextField
            label="Guide URL (optional)"
            placeholder="https://example.com/guide.xml"
            inputMode="url"
            hint={guideHint}
            {...getFieldProps('epgUrl')}
          />
          <FormFooter form={form} submitLabel={submitLabel} close={close} />
        </View>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {gap: space.lg, paddingHorizontal: space.gutter},
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.track,
  },
  fileName: {flex: 1, minWidth: 0},
  progress: {minHeight: 48},
}));
