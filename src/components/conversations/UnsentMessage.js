import { StyleSheet, View } from 'react-native';
import { useFailedMessageActions } from '../../hooks/useOutbox';
import { COLORS, SPACING } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessages';
import Button from '../Button';
import Text from '../Text';
import Bubble from './Bubble';

/** An outbox entry: pending, or refused by the server. */
export default function UnsentMessage({ entry: { clientId, text, error }, canRetry }) {
  const { retryMessage, discardMessage } = useFailedMessageActions(clientId);

  if (!error) {
    return (
      <Bubble isOwn variant="pending" text={text} footnote="Pending" footnoteIcon="clock-outline" />
    );
  }

  return (
    <View style={styles.failure}>
      <Bubble
        isOwn
        variant="failed"
        text={text}
        footnote="Not sent"
        footnoteIcon="alert-circle-outline"
      />
      <Text role="alert" variant="caption" color={COLORS.dangerText} align="right">
        {getErrorMessage(error)}
      </Text>
      <View style={styles.actions}>
        <Button compact variant="neutral" label="Discard" onPress={discardMessage} />
        {canRetry && (
          <Button compact variant="tinted" icon="refresh" label="Retry" onPress={retryMessage} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { gap: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm },
});
