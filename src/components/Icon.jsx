import {Ionicons} from '@react-native-vector-icons/ionicons';
import {MaterialIcons} from '@react-native-vector-icons/material-icons';
import {useTheme} from '../context/ThemeContext.jsx';

const MATERIAL_ICON_NAMES = new Set([
  'cast',
  'cast-connected',
  'drag-handle',
  'forward-10',
  'playlist-add',
  'playlist-play',
  'repeat-one',
  'replay-10',
  'rotate-right',
  'speed',
  'subtitles',
]);

/**
 * @param {object} props
 * @param {string} props.name An Ionicons name, or one of `MATERIAL_ICON_NAMES`.
 * @param {number} [props.size]
 * @param {string} [props.color] A key of the theme's colours.
 */
export function Icon({name, size = 22, color = 'text', style}) {
  const {colors} = useTheme();
  const IconSet = MATERIAL_ICON_NAMES.has(name) ? MaterialIcons : Ionicons;
  return (
    <IconSet
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
