import { ScrollView, Text } from 'react-native';
import { styles } from '../styles.js';

/** An empty, waiting or error state: what happened, and buttons for what to do next. */
export const Message = ({ title, text, children }) => (
  <ScrollView contentContainerStyle={styles.message}>
    <Text role="heading" style={[styles.heading, styles.centredText]}>
      {title}
    </Text>
    {text ? <Text style={[styles.body, styles.centredText]}>{text}</Text> : null}
    {children}
  </ScrollView>
);
