import { Pressable, StyleSheet } from 'react-native';

/**
 * Props for a control that is not a button: on the web, only a button takes the space bar by itself.
 * @param {() => void} onPress
 * @returns {{}}
 */
export const pressOnSpace = (onPress) => ({
  onKeyDown(/** @type {KeyboardEvent} */ event) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  },
});

/**
 * Anything that can be tapped, and shows that it was.
 * @param {Omit<import('react-native').PressableProps, 'style' | 'onPress'> & {
 *   onPress: () => void,
 *   style?: import('react-native').StyleProp<import('react-native').ViewStyle>,
 * }} props
 */
export const Tappable = ({ role = 'button', style, onPress, ...props }) => (
  <Pressable
    role={role}
    onPress={() => onPress()}
    style={({ pressed }) => [style, pressed && styles.pressed]}
    {...(role !== 'button' && pressOnSpace(onPress))}
    {...props}
  />
);

const styles = StyleSheet.create({ pressed: { opacity: 0.55 } });
