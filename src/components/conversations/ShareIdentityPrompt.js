import { StyleSheet, View } from 'react-native';
import { useActionGate } from '../../hooks/useActionGate';
import { useIdentitySharing } from '../../hooks/useConversationActions';
import { useProfile } from '../../hooks/useProfile';
import { SPACING } from '../../theme';
import Button from '../Button';
import Text from '../Text';

export default function ShareIdentityPrompt({ conversation }) {
  const { profile } = useProfile();
  const { blockedReason } = useActionGate();
  const { confirmAndShare, isSharing } = useIdentitySharing(conversation);

  return (
    <View style={styles.prompt}>
      <Text variant="caption" align="center">
        {blockedReason ?? `They know you only as ${profile?.pseudonym}.`}
      </Text>
      <Button
        compact
        variant="tinted"
        icon="card-account-details-outline"
        label="Share my identity"
        disabled={Boolean(blockedReason)}
        loading={isSharing}
        onPress={confirmAndShare}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs },
});
