import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {useServices} from '../context/ServicesContext.js';
import {createThemedStyles} from '../context/ThemeContext.jsx';
import {
  MAX_BAR_FONT_SCALE,
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_SIZE,
  radius,
  space,
} from '../theme/tokens.js';
import {AppText} from './AppText.jsx';
import {Icon} from './Icon.jsx';
import {Touchable} from './Touchable.jsx';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;
const HEADER_HEIGHT = 60;
const TEXT_PROPS = {
  numberOfLines: 5,
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
};

function NoticeCard({notice, onHide}) {
  const styles = useStyles();
  const {message, detail, isError, action} = notice;

  function runAction() {
    onHide();
    action.onPress();
  }

  return (
    <View style={styles.card}>
      {isError && <Icon name="alert-circle" color="onToastAccent" />}
      <View style={styles.texts}>
        <AppText variant="bodyBold" color="onToast" {...TEXT_PROPS}>
          {message}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="secondary" color="onToastSecondary" {...TEXT_PROPS}>
            {detail}
          </AppText>
        )}
      </View>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <AppText variant="bodyBold" color="onToastAccent" {...TEXT_PROPS}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG = {
  notice: ({props, isVisible, hide}) =>
    isVisible && <NoticeCard notice={props.notice} onHide={hide} />,
};

/** Shows the services' notices as toasts, above sheets. */
export function ToastHost() {
  const {notices} = useServices();
  const insets = useSafeAreaInsets();

  useEffect(
    () =>
      notices.subscribe(notice => {
        const needsAttention = notice.action || notice.isError;
        AccessibilityInfo.announceForAccessibility(notice.message);
        Toast.show({
          props: {notice},
          topOffset: insets.top + HEADER_HEIGHT,
          visibilityTime: needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
        });
      }),
    [notices, insets.top],
  );

  return <Toast config={TOAST_CONFIG} type="notice" />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    width: '92%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.miniPlayer,
    backgroundColor: colors.toast,
    boxShadow: colors.shadow,
  },
  texts: {flex: 1, paddingVertical: 14},
  action: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '40%',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
