import {View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '../../components/AppText.jsx';
import {Icon} from '../../components/Icon.jsx';
import {IconButton} from '../../components/IconButton.jsx';
import {ListRow} from '../../components/ListRow.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {createThemedStyles} from '../../context/ThemeContext.jsx';
import {radius, space} from '../../theme/tokens.js';

const STEPS = [
  {
    icon: 'compass-outline',
    title: 'Browse',
    subtitle: 'Open any page that has a video.',
  },
  {
    icon: 'play-circle-outline',
    title: 'Find',
    subtitle: 'Tap Videos when it appears. Pressing play on the page helps.',
  },
  {
    icon: 'cast',
    title: 'Cast',
    subtitle: 'Choose your TV. Your phone becomes the remote.',
  },
];

/** Explains the app until the user dismisses it or casts a page's video. */
export function FirstRunHint() {
  const styles = useStyles();
  const {settings} = useServices();
  const isDismissed = useStore(
    settings.store,
    state => state.isFirstRunHintDismissed,
  );
  if (isDismissed) {
    return null;
  }
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <AppText variant="section" role="heading" style={styles.title}>
          Watch web videos on your TV
        </AppText>
        <IconButton
          icon="close"
          label="Dismiss hint"
          size={20}
          color="textSecondary"
          onPress={() =>
            settings.updateSettings({isFirstRunHintDismissed: true})
          }
        />
      </View>
      {STEPS.map(({icon, ...texts}) => (
        <ListRow
          key={icon}
          lineCount={0}
          leading={
            <View style={styles.circle}>
              <Icon name={icon} size={20} color="onAccent" />
            </View>
          }
          {...texts}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    marginHorizontal: space.gutter,
    marginTop: space.sm,
    paddingTop: space.xs,
    paddingBottom: space.sm,
    borderRadius: radius.miniPlayer,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  title: {flex: 1, paddingVertical: space.sm},
  circle: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
