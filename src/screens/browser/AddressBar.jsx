import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {AppText} from '../../components/AppText.jsx';
import {CastButton} from '../../components/CastButton.jsx';
import {Icon} from '../../components/Icon.jsx';
import {IconButton} from '../../components/IconButton.jsx';
import {Touchable} from '../../components/Touchable.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {MAX_BAR_FONT_SCALE, space} from '../../theme/tokens.js';
import {getDisplayHost} from '../../utils/urls.js';
import {HeaderBar, HeaderField} from './HeaderBar.jsx';
import {TabCountButton} from './TabCountButton.jsx';
import {usePageField} from './useTabState.js';

export const ADDRESS_PLACEHOLDER = 'Search or enter address';

// A narrower bar has a short placeholder and leaves Reload to the menu.
const MIN_WIDE_BAR_WIDTH = 375;

function getAddressIcon(url, hasError) {
  if (!url) {
    return 'search';
  }
  const isSecure = url.startsWith('https:') && !hasError;
  return isSecure ? 'lock-closed' : 'information-circle-outline';
}

function AddressButton({tab, placeholder, onPress}) {
  const hasError = usePageField(tab.id, 'error') !== null;
  const host = getDisplayHost(tab.url);
  const hintColor = tab.isPrivate ? 'privateTextSecondary' : 'textSecondary';
  const textProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: tab.isPrivate ? 1.15 : MAX_BAR_FONT_SCALE,
  };
  return (
    <Touchable
      aria-label={ADDRESS_PLACEHOLDER}
      aria-valuetext={host}
      onPress={onPress}
      style={styles.address}>
      <Icon
        name={getAddressIcon(tab.url, hasError)}
        size={16}
        color={hintColor}
      />
      <View style={styles.texts}>
        {tab.isPrivate && (
          <AppText variant="labelBold" color={hintColor} {...textProps}>
            Private
          </AppText>
        )}
        {/* The end of a host names its owner, so the start is cut. */}
        <AppText
          color={host ? 'text' : hintColor}
          ellipsizeMode={host ? 'head' : 'tail'}
          {...textProps}>
          {host || placeholder}
        </AppText>
      </View>
    </Touchable>
  );
}

function ReloadButton({tab}) {
  const {navigation} = useServices().browser;
  const isLoading = usePageField(tab.id, 'isLoading');
  return (
    <IconButton
      icon={isLoading ? 'close' : 'refresh'}
      label={isLoading ? 'Stop loading' : 'Reload'}
      size={18}
      onPress={isLoading ? navigation.stopLoading : navigation.reloadPage}
      style={styles.reload}
    />
  );
}

/**
 * @param {object} props
 * @param {import('../../browser/tabs/createTabs.js').Tab} props.tab
 * @param {() => void} props.onEdit
 * @param {() => void} props.onOpenMenu
 */
export function AddressBar({tab, onEdit, onOpenMenu}) {
  const {navigation} = useServices().browser;
  const isWide = useWindowDimensions().width >= MIN_WIDE_BAR_WIDTH;
  const hasPage = tab.url !== '';
  return (
    <HeaderBar>
      {hasPage && (
        <IconButton
          icon="chevron-back"
          label="Back"
          size={26}
          onPress={navigation.goBack}
        />
      )}
      <HeaderField isPrivate={tab.isPrivate} style={!hasPage && styles.inset}>
        <AddressButton
          tab={tab}
          placeholder={isWide ? ADDRESS_PLACEHOLDER : 'Search'}
          onPress={onEdit}
        />
        {hasPage && isWide && <ReloadButton tab={tab} />}
      </HeaderField>
      <TabCountButton isPrivate={tab.isPrivate} />
      <CastButton />
      <IconButton
        icon="ellipsis-vertical"
        label="Browser menu"
        size={20}
        onPress={onOpenMenu}
      />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  inset: {marginLeft: space.gutter - 2},
  address: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
  texts: {flex: 1},
  reload: {marginLeft: -space.md},
});
