import {Children} from 'react';
import {ScrollView, View} from 'react-native';
import {AppText} from '../../components/AppText.jsx';
import {Screen} from '../../components/Screen.jsx';
import {ScreenHeader} from '../../components/ScreenHeader.jsx';
import {createThemedStyles} from '../../context/ThemeContext.jsx';
import {useMiniPlayerInset} from '../../hooks/useMiniPlayerInset.js';
import {MAX_CONTENT_WIDTH, radius, space} from '../../theme/tokens.js';

/**
 * A scrolling page of the Settings tab.
 *
 * @param {{title: string, hasBackButton?: boolean, children: import('react').ReactNode}} props
 */
export function SettingsPage({title, hasBackButton, children}) {
  const styles = useStyles();
  const paddingBottom = useMiniPlayerInset() + space.xl;
  return (
    <Screen>
      <ScreenHeader title={title} hasBackButton={hasBackButton} />
      <ScrollView contentContainerStyle={[styles.content, {paddingBottom}]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

/**
 * Rows on one card, with separators.
 *
 * @param {{title?: string, children: import('react').ReactNode}} props
 */
export function SettingsGroup({title, children}) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title && (
        <AppText variant="section" role="heading">
          {title}
        </AppText>
      )}
      <View style={styles.card}>
        {Children.map(children, (row, index) => (
          <View style={[styles.row, index > 0 && styles.separatedRow]}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: 20,
    paddingTop: space.xs,
    paddingHorizontal: space.gutter,
  },
  group: {gap: 10},
  card: {borderRadius: radius.card, backgroundColor: colors.surface},
  row: {paddingVertical: 2},
  separatedRow: {borderTopWidth: 1, borderTopColor: colors.border},
}));
