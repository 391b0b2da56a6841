import {Image} from 'expo-image';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext.jsx';
import {selectTint} from '../theme/colors.js';
import {radius} from '../theme/tokens.js';
import {AppText} from './AppText.jsx';
import {Icon} from './Icon.jsx';
import {Shimmer} from './Shimmer.jsx';

function getInitials(text, letterCount) {
  return text
    .split(/\s+/)
    .map(word => word.match(/[\p{L}\p{N}]/u)?.[0] ?? '')
    .filter(Boolean)
    .slice(0, letterCount)
    .join('')
    .toUpperCase();
}

/**
 * A picture, sized by `style`: a shimmer while it loads, and a tinted tile when
 * it is missing or broken.
 *
 * @param {object} props
 * @param {string | null} [props.uri]
 * @param {string} [props.title] Chooses the tile's tint and initials.
 * @param {string} [props.icon] Shown on the tile instead of initials.
 * @param {number} [props.iconSize]
 * @param {1 | 2} [props.letterCount]
 * @param {boolean} [props.isPrivate] Keeps the picture out of the disk cache.
 * @param {'cover' | 'contain'} [props.contentFit]
 * @param {import('react').ReactNode} [props.children] Drawn over the picture.
 */
export function Artwork({
  uri = null,
  title = '',
  icon,
  iconSize = 22,
  letterCount = 1,
  isPrivate = false,
  contentFit = 'cover',
  style,
  children,
}) {
  const {colors} = useTheme();
  const [loadedUri, setLoadedUri] = useState(null);
  const [failedUri, setFailedUri] = useState(null);
  const tint = selectTint(colors, title);
  const hasPicture = Boolean(uri) && uri !== failedUri;
  const initials = icon ? '' : getInitials(title, letterCount);

  return (
    <View style={[styles.frame, {backgroundColor: tint.background}, style]}>
      {hasPicture && uri !== loadedUri && <Shimmer style={styles.shimmer} />}
      {hasPicture && (
        <Image
          source={{uri}}
          recyclingKey={uri}
          contentFit={contentFit}
          cachePolicy={isPrivate ? 'none' : 'memory-disk'}
          onLoad={() => setLoadedUri(uri)}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!hasPicture && initials !== '' && (
        <AppText
          aria-hidden
          variant="section"
          allowFontScaling={false}
          style={{color: tint.foreground}}>
          {initials}
        </AppText>
      )}
      {!hasPicture && initials === '' && (
        <Icon
          name={icon ?? 'image-outline'}
          size={iconSize}
          style={{color: tint.foreground}}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
  },
  shimmer: {position: 'absolute', inset: 0, borderRadius: 0},
});
