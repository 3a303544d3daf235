import { StyleSheet } from 'react-native';
import { formatEventMessage } from '../../utils/conversationText';
import { STATUS_TONES } from '../../utils/labels';
import Badge from '../Badge';

/** A deal change, or an identity message that has no card to show. */
export default function EventMessage({ message, isOwn, pseudonym }) {
  return (
    <Badge
      label={formatEventMessage(message, { isOwn, pseudonym })}
      tone={STATUS_TONES[message.dealStatus] ?? 'slate'}
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center' },
});
