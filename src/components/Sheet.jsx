import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {useEffect, useRef} from 'react';
import {KeyboardAvoidingView, View, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SHEET_ANIMATION_MS, useCurrentSheet} from '../context/SheetContext.jsx';
import {createThemedStyles} from '../context/ThemeContext.jsx';
import {useBackHandler} from '../hooks/useBackHandler.js';
import {MAX_CONTENT_WIDTH, radius, space} from '../theme/tokens.js';
import {AppText} from './AppText.jsx';
import {IconButton} from './IconButton.jsx';

const ANIMATION_CONFIG = {duration: SHEET_ANIMATION_MS};

/**
 * A bottom sheet that fits its content and scrolls when too tall. Open it with
 * `useSheets`. Its content has no horizontal padding.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {() => void} [props.onDismiss] The user dismissed it; not called for `close()`.
 * @param {() => void} [props.onCloseRequest] Replaces dismissal, for a sheet that must ask first.
 * @param {boolean} [props.hasSliders] Only the handle drags the sheet.
 */
export function Sheet({
  title,
  subtitle,
  onDismiss,
  onCloseRequest,
  hasSliders = false,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  const {isClosing, isCovered, close, remove} = useCurrentSheet();
  const bottomSheetRef = useRef(null);
  const canDrag = !onCloseRequest;

  function dismissSheet() {
    if (!isClosing) {
      close();
      onDismiss?.();
    }
  }
  const requestClose = onCloseRequest ?? dismissSheet;

  useBackHandler(requestClose, !isClosing);
  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    bottomSheetRef.current?.close();
    const timer = setTimeout(remove, SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isClosing, remove]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={styles.fill}>
        <BottomSheet
          ref={bottomSheetRef}
          accessible={false}
          animationConfigs={ANIMATION_CONFIG}
          backdropComponent={canDrag ? ClosingBackdrop : StaticBackdrop}
          backgroundStyle={styles.background}
          containerStyle={isCovered && styles.covered}
          enableContentPanningGesture={canDrag && !hasSliders}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          enablePanDownToClose={canDrag}
          handleIndicatorStyle={styles.handle}
          onClose={dismissSheet}
          style={{marginHorizontal: Math.max(0, width - MAX_CONTENT_WIDTH) / 2}}
          topInset={insets.top + space.sm}>
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{paddingBottom: insets.bottom + space.lg}}>
            <View style={styles.header}>
              <View style={styles.fill}>
                <AppText variant="sheetTitle" role="heading" numberOfLines={3}>
                  {title}
                </AppText>
                {Boolean(subtitle) && (
                  <AppText
                    variant="secondary"
                    color="textSecondary"
                    numberOfLines={2}>
                    {subtitle}
                  </AppText>
                )}
              </View>
              <IconButton
                icon="close"
                label="Close"
                size={18}
                background="fill"
                diameter={32}
                onPress={requestClose}
              />
            </View>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

function ClosingBackdrop(props) {
  return (
    <BottomSheetBackdrop
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      {...props}
    />
  );
}

function StaticBackdrop(props) {
  return <ClosingBackdrop {...props} pressBehavior="none" />;
}

const useStyles = createThemedStyles(colors => ({
  fill: {flex: 1},
  covered: {opacity: 0},
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
  },
  handle: {width: 36, backgroundColor: colors.track},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.gutter,
    paddingRight: 10,
    paddingBottom: space.md,
  },
}));
