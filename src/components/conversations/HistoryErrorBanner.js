import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessages';
import Banner from '../Banner';
import Button from '../Button';

export default function HistoryErrorBanner({ error, isRetrying, onRetry }) {
  return (
    <Banner
      fullWidth
      role="alert"
      tone="red"
      icon="alert-circle-outline"
      title="Some messages didn't load"
      message={getErrorMessage(error)}
    >
      <Button
        compact
        variant="destructiveTinted"
        label="Retry"
        aria-label="Retry loading messages"
        loading={isRetrying}
        onPress={onRetry}
        style={styles.button}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
