import {View} from 'react-native';

export function PreviewLinearGradient({
  colors,
  locations,
  start = {x: 0.5, y: 0},
  end = {x: 0.5, y: 1},
  style,
  children,
}) {
  const angleRad = Math.atan2(end.x - start.x, start.y - end.y);
  const stops = colors.map((color, index) =>
    locations ? `${color} ${locations[index] * 100}%` : color,
  );
  const backgroundImage = `linear-gradient(${angleRad}rad, ${stops.join(', ')})`;
  return <View style={[style, {backgroundImage}]}>{children}</View>;
}

export function PreviewBlurView({fallbackColor, style}) {
  return (
    <View
      style={[
        style,
        {backgroundColor: fallbackColor, backdropFilter: 'blur(16px)'},
      ]}
    />
  );
}
