import { ScrollView, Text, View } from 'react-native';
import { styles } from '../styles.js';

/** An empty, waiting or error state: what happened, and buttons for what to do next. */
export const MessageBody = ({ title, text, children }) => (
  <View style={styles.message}>
    <Text role="heading" style={[styles.heading, styles.centredText]}>
      {title}
    </Text>
    {text ? <Text style={[styles.body, styles.centredText]}>{text}</Text> : null}
    {children}
  </View>
);

/** The same, filling a screen that has no scrolling of its own. */
export const Message = (props) => (
  <ScrollView contentContainerStyle={styles.grow}>
    <MessageBody {...props} />
  </ScrollView>
);
