import {StyleSheet, View} from 'react-native';
import {useServices} from '../context/ServicesContext.js';
import {useTheme} from '../context/ThemeContext.jsx';
import {MAX_BAR_FONT_SCALE, space} from '../theme/tokens.js';
import {AppText} from './AppText.jsx';
import {Artwork} from './Artwork.jsx';
import {Touchable} from './Touchable.jsx';

/**
 * A picture with its title over a dark gradient.
 *
 * @param {object} props Other props go to `Touchable`.
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {string | null} props.uri
 * @param {string} [props.icon] Shown when the picture is missing.
 * @param {boolean} [props.isPrivate]
 * @param {number} [props.aspectRatio]
 * @param {import('react').ReactNode} [props.accessory] Shown right of the title.
 * @param {import('react').ReactNode} [props.children] Absolutely positioned overlays.
 */
export function PictureCard({
  title,
  subtitle,
  uri,
  icon = 'film-outline',
  isPrivate,
  aspectRatio = 16 / 9,
  accessory,
  children,
  ...props
}) {
  const {LinearGradient} = useServices().platform.components;
  const {colors} = useTheme();
  const textProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
  };
  return (
    <Touchable {...props}>
      <Artwork
        uri={uri}
        title={title}
        icon={icon}
        iconSize={32}
        isPrivate={isPrivate}
        style={{aspectRatio}}>
        <LinearGradient
          colors={colors.pictureGradient}
          style={styles.gradient}
        />
        <View style={styles.caption}>
          <View style={styles.texts}>
            <AppText variant="bodyBold" color="onPicture" {...textProps}>
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText
                variant="secondary"
                color="onPictureSecondary"
                {...textProps}>
                {subtitle}
              </AppText>
            )}
          </View>
          {accessory}
        </View>
        {children}
      </Artwork>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  gradient: {position: 'absolute', left: 0, right: 0, bottom: 0, height: '70%'},
  caption: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
  },
  texts: {flex: 1},
});
