import {ActivityIndicator, View} from 'react-native';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {Icon} from '../../components/Icon.jsx';
import {ListRow} from '../../components/ListRow.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {createThemedStyles, useTheme} from '../../context/ThemeContext.jsx';
import {radius, space} from '../../theme/tokens.js';
import {joinDetails} from '../../utils/formatText.js';

function selectRowState(session, receiver) {
  const {connectError, connectingReceiverId, isAwaitingApproval} = session;
  const item = session.pendingItem ?? session.item;
  const isConnecting = connectingReceiverId === receiver.id;
  return {
    isConnecting,
    isAwaitingApproval: isConnecting && isAwaitingApproval,
    isConnected: session.receiver?.id === receiver.id,
    isUnsuitable: receiver.isAudioOnly && !!item && item.kind !== 'audio',
    errorMessage:
      connectError?.receiverId === receiver.id ? connectError.message : null,
  };
}

function getSubtitle(receiver, rowState, isLastUsed) {
  if (rowState.isAwaitingApproval) {
    return 'Allow Beamlet on your TV';
  }
  if (rowState.isConnecting) {
    return 'Connecting…';
  }
  if (rowState.errorMessage) {
    return rowState.errorMessage;
  }
  if (receiver.isAudioOnly) {
    return joinDetails(
      rowState.isConnected ? 'Connected' : 'Speaker',
      'music only',
    );
  }
  return rowState.isConnected
    ? joinDetails('Connected', receiver.modelName)
    : joinDetails(receiver.modelName, isLastUsed && 'last used');
}

/**
 * @param {object} props
 * @param {import('../../receivers/receiverTypes.js').ReceiverInfo} props.receiver
 * @param {boolean} props.isLastUsed
 * @param {() => void} props.onPress
 */
export function ReceiverRow({receiver, isLastUsed, onPress}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const rowState = useStore(
    useServices().casting.session.store,
    useShallow(session => selectRowState(session, receiver)),
  );
  const {isConnecting, isConnected, isUnsuitable, errorMessage} = rowState;
  const isActive = isConnecting || isConnected;
  const idleIcon = errorMessage ? 'refresh' : 'chevron-forward';
  const settledIcon = isConnected ? 'checkmark' : idleIcon;

  return (
    <ListRow
      title={receiver.friendlyName}
      subtitle={getSubtitle(receiver, rowState, isLastUsed)}
      subtitleColor={errorMessage ? 'errorText' : 'textSecondary'}
      lineCount={errorMessage ? 0 : 2}
      titleColor={isUnsuitable ? 'textSecondary' : 'text'}
      onPress={isUnsuitable ? undefined : onPress}
      style={[styles.row, isActive && styles.activeRow]}
      leading={
        <View style={[styles.circle, isActive && styles.activeCircle]}>
          <Icon
            name={receiver.isAudioOnly ? 'musical-notes-outline' : 'tv-outline'}
            color={isActive ? 'onAccent' : 'text'}
          />
        </View>
      }
      trailingIcon={isConnecting || isUnsuitable ? undefined : settledIcon}
      accessory={
        isConnecting && <ActivityIndicator color={colors.accentText} />
      }
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    marginHorizontal: space.gutter,
    paddingLeft: space.md,
    paddingRight: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  activeRow: {backgroundColor: colors.accentSoft},
  circle: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  activeCircle: {backgroundColor: colors.accent},
}));
