import {Pressable, StyleSheet} from 'react-native';

/** A `Pressable` with the button role and pressed and disabled feedback. */
export function Touchable({style, disabled, ...props}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.38},
});
