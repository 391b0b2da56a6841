import {ScrollView, View} from 'react-native';
import {createThemedStyles} from '../context/ThemeContext.jsx';
import {useMiniPlayerInset} from '../hooks/useMiniPlayerInset.js';
import {radius, space} from '../theme/tokens.js';
import {AppText} from './AppText.jsx';
import {Button} from './Button.jsx';
import {Icon} from './Icon.jsx';

/**
 * @typedef {object} EmptyStateProps
 * @property {string} icon
 * @property {string} title
 * @property {string} message
 * @property {{label: string, icon?: string, onPress: () => void}[]} [actions] The first is the main action.
 * @property {boolean} [isCompact] A smaller icon, for sheets.
 */

/**
 * An empty, error or no-results state inside a list or a sheet.
 *
 * @param {EmptyStateProps} props
 */
export function EmptyState({
  icon,
  title,
  message,
  actions = [],
  isCompact = false,
}) {
  const styles = useStyles();
  const scale = isCompact ? 0.62 : 1;
  const getCircleSize = size => ({width: size * scale, height: size * scale});
  return (
    <View style={[styles.content, isCompact && styles.compactContent]}>
      <View style={[styles.circle, getCircleSize(148)]}>
        <View style={[styles.circle, getCircleSize(100)]}>
          <Icon name={icon} size={44 * scale} color="accentText" />
        </View>
      </View>
      <AppText variant="sheetTitle" role="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              variant={index === 0 ? 'primary' : 'secondary'}
              {...action}
            />
          ))}
        </View>
      )}
    </View>
  );
}

/**
 * An `EmptyState` centred in the rest of a screen; it scrolls when too tall.
 *
 * @param {EmptyStateProps} props
 */
export function FullScreenEmptyState(props) {
  const styles = useStyles();
  const paddingBottom = useMiniPlayerInset();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContent, {paddingBottom}]}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrollContent: {flexGrow: 1, justifyContent: 'center'},
  content: {
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    alignItems: 'center',
    padding: space.xl,
  },
  compactContent: {paddingVertical: space.md},
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentSoft,
  },
  title: {marginTop: space.lg, textAlign: 'center'},
  message: {marginTop: space.sm, textAlign: 'center'},
  actions: {alignSelf: 'stretch', gap: space.md, marginTop: space.xl},
}));
