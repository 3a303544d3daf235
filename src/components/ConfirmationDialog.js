import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { resolveConfirmation, useConfirmationStore } from '../store/confirmationStore';
import { COLORS, RADII, SPACING } from '../theme';
import Button from './Button';
import ButtonRow from './ButtonRow';
import Icon from './Icon';
import IconCircle from './IconCircle';
import Text from './Text';

/** Renders the pending `requestConfirmation` call. Mounted once, by the root layout. */
export default function ConfirmationDialog() {
  const request = useConfirmationStore((state) => state.request);
  if (!request) return null;

  const { icon, title, message, details = [], confirmLabel, cancelLabel, destructive } = request;
  const handleCancel = () => resolveConfirmation(false);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={handleCancel}
        overlayAccessibilityLabel="Dismiss"
        contentContainerStyle={styles.modal}
      >
        <View role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.body}>
            {icon && <IconCircle icon={icon} tone={destructive ? 'red' : 'green'} size={52} />}
            <Text variant="title" role="heading">
              {title}
            </Text>
            {message && <Text color={COLORS.textSecondary}>{message}</Text>}
            {details.map((detail) => (
              <View key={detail} style={styles.detail}>
                <Icon name="circle-medium" color={COLORS.textSecondary} />
                <Text style={styles.detailText}>{detail}</Text>
              </View>
            ))}
          </ScrollView>
          <ButtonRow>
            {cancelLabel && <Button variant="neutral" label={cancelLabel} onPress={handleCancel} />}
            <Button
              variant={destructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              onPress={() => resolveConfirmation(true)}
            />
          </ButtonRow>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: {
    width: '90%',
    maxWidth: 420,
    maxHeight: '92%',
    alignSelf: 'center',
    borderRadius: RADII.sheet,
    backgroundColor: COLORS.card,
  },
  dialog: { flexShrink: 1, gap: SPACING.lg, padding: SPACING.lg + SPACING.xs },
  body: { gap: SPACING.sm },
  detail: { flexDirection: 'row', gap: SPACING.xs },
  detailText: { flex: 1 },
});
