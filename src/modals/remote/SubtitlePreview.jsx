import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText.jsx';
import {ItemArtwork} from '../../components/ItemArtwork.jsx';
import {useSession} from '../../hooks/useSession.js';
import {space} from '../../theme/tokens.js';
import {addOpacity} from '../../utils/addOpacity.js';

const BASE_FONT_SIZE = 16;

/**
 * A line of subtitles over the current item's art.
 *
 * @param {{text: string | null, subtitleStyle: import('../../receivers/receiverTypes.js').SubtitleStyle}} props
 */
export function SubtitlePreview({text, subtitleStyle}) {
  const item = useSession(state => state.item);
  const {sizePct, color, bgColor, bgOpacity} = subtitleStyle;
  const fontSize = (BASE_FONT_SIZE * sizePct) / 100;
  if (!item) {
    return null;
  }
  return (
    <ItemArtwork item={item} style={styles.picture}>
      <AppText
        allowFontScaling={false}
        numberOfLines={2}
        style={[
          styles.cue,
          {
            fontSize,
            lineHeight: fontSize * 1.3,
            color,
            backgroundColor: addOpacity(bgColor, bgOpacity),
          },
        ]}>
        {text ?? 'Subtitles look like this'}
      </AppText>
    </ItemArtwork>
  );
}

const styles = StyleSheet.create({
  picture: {height: 116, marginBottom: space.sm},
  cue: {
    position: 'absolute',
    bottom: space.md,
    maxWidth: '92%',
    paddingHorizontal: 6,
    textAlign: 'center',
  },
});
