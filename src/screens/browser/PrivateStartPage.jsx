import {ScrollView, View} from 'react-native';
import {AppText} from '../../components/AppText.jsx';
import {Icon} from '../../components/Icon.jsx';
import {ListRow} from '../../components/ListRow.jsx';
import {createThemedStyles} from '../../context/ThemeContext.jsx';
import {useMiniPlayerInset} from '../../hooks/useMiniPlayerInset.js';
import {MAX_CONTENT_WIDTH, radius, space} from '../../theme/tokens.js';

const FACTS = [
  {
    icon: 'time-outline',
    title: 'Nothing is saved',
    subtitle: 'Pages and videos stay out of History and Continue Watching.',
  },
  {
    icon: 'trash-outline',
    title: 'Cookies are cleared',
    subtitle: 'They go when you close your last private tab.',
  },
  {
    icon: 'eye-outline',
    title: 'Others can still see',
    subtitle: 'Sites, your network and the TV know what you open or cast.',
  },
];

export function PrivateStartPage() {
  const styles = useStyles();
  const paddingBottom = useMiniPlayerInset() + space.xl;
  return (
    <ScrollView
      style={styles.page}
      contentContainerStyle={[styles.content, {paddingBottom}]}>
      <View style={styles.circle}>
        <Icon name="glasses-outline" size={48} color="privateText" />
      </View>
      <AppText
        variant="headline"
        role="heading"
        color="privateText"
        style={styles.title}>
        You're browsing privately
      </AppText>
      {FACTS.map(fact => (
        <ListRow
          key={fact.icon}
          lineCount={0}
          titleColor="privateText"
          subtitleColor="privateTextSecondary"
          {...fact}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: {backgroundColor: colors.privateBackground},
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
    padding: space.lg,
  },
  circle: {
    width: 100,
    height: 100,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.privateSurface,
  },
  title: {marginVertical: space.lg, textAlign: 'center'},
}));
