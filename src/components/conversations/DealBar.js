import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useActionGate } from '../../hooks/useActionGate';
import { useDealStatusChange } from '../../hooks/useConversationActions';
import { useIsOnline } from '../../store/connectivityStore';
import { COLORS, SIZES, SPACING } from '../../theme';
import { describeDealAction, describeDealState } from '../../utils/dealText';
import ActionMenuSheet from '../ActionMenuSheet';
import Button from '../Button';
import Text from '../Text';
import DealProgress from './DealProgress';

export default function DealBar({ conversation }) {
  const { blockedReason } = useActionGate();
  const isOnline = useIsOnline();
  const { changeDealStatus, isChanging } = useDealStatusChange(conversation);
  // With the keyboard open, a small phone needs the height for messages.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const actions = conversation.allowedDealStatuses.map((status) => {
    const { icon, label, consequence, destructive } = describeDealAction(conversation, status);
    const onPress = () => changeDealStatus(status);
    return { icon, label, description: consequence, destructive, onPress };
  });
  const hasActions = actions.length > 0;

  return (
    <View style={styles.bar}>
      <DealProgress dealStatus={conversation.dealStatus} />
      {hasActions && !isKeyboardVisible && (
        <View style={styles.nextStep}>
          <Text variant="caption" maxFontSizeMultiplier={1.2} style={styles.explanation}>
            {isOnline ? describeDealState(conversation) : 'Reconnect to update the deal.'}
          </Text>
          <Button
            compact
            variant="tinted"
            label="Update deal"
            disabled={Boolean(blockedReason)}
            loading={isChanging}
            onPress={() => setIsMenuVisible(true)}
            style={styles.button}
          />
        </View>
      )}
      <ActionMenuSheet
        visible={isMenuVisible && hasActions}
        title="Update deal"
        actions={actions}
        onClose={() => setIsMenuVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  nextStep: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  explanation: { flex: 1 },
  button: { minHeight: SIZES.touchTarget, maxWidth: '50%' },
});
