import {FlatList, StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText.jsx';
import {ListRow} from '../../components/ListRow.jsx';
import {Screen} from '../../components/Screen.jsx';
import {ScreenHeader} from '../../components/ScreenHeader.jsx';
import {Sheet} from '../../components/Sheet.jsx';
import {useSheets} from '../../context/SheetContext.jsx';
import {useMiniPlayerInset} from '../../hooks/useMiniPlayerInset.js';
import {LICENSES} from '../../settings/generated/licenses.js';
import {space} from '../../theme/tokens.js';

function LicenseSheet({license}) {
  return (
    <Sheet title={license.name} subtitle={license.identifier}>
      <AppText variant="secondary" color="textSecondary" style={styles.text}>
        {license.text}
      </AppText>
    </Sheet>
  );
}

export function LicensesScreen() {
  const {openSheet} = useSheets();
  const paddingBottom = useMiniPlayerInset();
  return (
    <Screen>
      <ScreenHeader title="Licences" hasBackButton />
      <FlatList
        data={LICENSES}
        initialNumToRender={16}
        keyExtractor={license => license.name}
        contentContainerStyle={{paddingBottom}}
        renderItem={({item}) => (
          <ListRow
            title={item.name}
            subtitle={item.identifier}
            trailingIcon="chevron-forward"
            onPress={() => openSheet(LicenseSheet, {license: item})}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({text: {paddingHorizontal: space.gutter}});
