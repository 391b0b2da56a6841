import {ActivityIndicator, View} from 'react-native';
import {useServices} from '../context/ServicesContext.js';
import {useTheme} from '../context/ThemeContext.jsx';
import {useSession} from '../hooks/useSession.js';
import {MIN_TOUCH_SIZE, radius} from '../theme/tokens.js';
import {IconButton} from './IconButton.jsx';

const PAUSE_BUTTON = {icon: 'pause', label: 'Pause', actionName: 'pause'};
const BUTTON_BY_STATE = {
  playing: PAUSE_BUTTON,
  buffering: PAUSE_BUTTON,
  paused: {icon: 'play', label: 'Play', actionName: 'play'},
  ended: {icon: 'refresh', label: 'Play again', actionName: 'retryItem'},
  error: {icon: 'refresh', label: 'Try again', actionName: 'retryItem'},
};

/**
 * Play, pause or retry, according to the session; a spinner while it loads.
 *
 * @param {{size: number, color?: string, background?: string, diameter?: number}} props As for `IconButton`.
 */
export function PlayPauseButton({
  size,
  color = 'text',
  background,
  diameter = MIN_TOUCH_SIZE,
}) {
  const {colors} = useTheme();
  const {session} = useServices().casting;
  const button = BUTTON_BY_STATE[useSession(({state}) => state)];

  if (!button) {
    return (
      <View
        style={{
          width: diameter,
          height: diameter,
          justifyContent: 'center',
          borderRadius: radius.pill,
          backgroundColor: colors[background],
        }}>
        <ActivityIndicator aria-label="Loading" color={colors[color]} />
      </View>
    );
  }
  return (
    <IconButton
      icon={button.icon}
      label={button.label}
      onPress={() => session[button.actionName]()}
      {...{size, color, background, diameter}}
    />
  );
}
