import { Text } from 'react-native';
import { colors, styles } from '../styles.js';
import { useAnnouncement } from './useAnnouncement.js';

/** How something ended, shown beside the control that began it. */
export function Warning({ isGoodNews, children }) {
  useAnnouncement(children);
  return (
    <Text role="alert" style={[styles.warning, isGoodNews && { color: colors.text }]}>
      {children}
    </Text>
  );
}
