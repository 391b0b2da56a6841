import {useState} from 'react';
import {Button} from '../../components/Button.jsx';
import {ChoiceRow} from '../../components/ChoiceRow.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {useSheets} from '../../context/SheetContext.jsx';
import {ConfirmSheet} from '../../modals/ConfirmSheet.jsx';
import {DATA_KINDS, clearData} from '../../settings/clearData.js';
import {SettingsGroup, SettingsPage} from './SettingsPage.jsx';

export function ClearDataScreen({navigation}) {
  const services = useServices();
  const {openSheet} = useSheets();
  const [selectedKinds, setSelectedKinds] = useState([]);
  const [isClearing, setIsClearing] = useState(false);

  function toggleKind(kind) {
    setSelectedKinds(
      DATA_KINDS.filter(other =>
        other === kind
          ? !selectedKinds.includes(other)
          : selectedKinds.includes(other),
      ),
    );
  }

  async function clearSelectedKinds() {
    setIsClearing(true);
    const isCleared = await clearData(services, selectedKinds);
    setIsClearing(false);
    if (isCleared) {
      navigation.goBack();
    }
  }

  function confirmClear() {
    const titles = selectedKinds.map(kind => kind.title).join(', ');
    openSheet(ConfirmSheet, {
      title: 'Clear this data?',
      message: `${titles}. This can't be undone.`,
      confirmLabel: 'Clear',
      onConfirm: clearSelectedKinds,
    });
  }

  return (
    <SettingsPage title="Clear data" hasBackButton>
      <SettingsGroup>
        {DATA_KINDS.map(kind => (
          <ChoiceRow
            key={kind.title}
            role="checkbox"
            title={kind.title}
            subtitle={kind.detail}
            lineCount={0}
            isSelected={selectedKinds.includes(kind)}
            onPress={() => toggleKind(kind)}
          />
        ))}
      </SettingsGroup>
      <Button
        label="Clear selected"
        icon="trash-outline"
        disabled={selectedKinds.length === 0}
        isBusy={isClearing}
        onPress={confirmClear}
      />
    </SettingsPage>
  );
}
