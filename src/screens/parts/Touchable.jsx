import { Pressable } from 'react-native';
import { styles } from '../styles.js';

/** Anything that can be tapped: a button unless told otherwise, and dimmed while pressed. */
export const Touchable = ({ style, ...props }) => (
  <Pressable role="button" style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />
);
