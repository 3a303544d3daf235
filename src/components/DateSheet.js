import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, RADII, SPACING } from '../theme';
import Button from './Button';
import ButtonRow from './ButtonRow';
import Text from './Text';

/** The frame of a date picker. It is a native modal, so that it can open above a bottom sheet. */
export default function DateSheet({ title, children, onConfirm, onCancel }) {
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel} aria-label={title}>
      <View style={styles.backdrop}>
        <Pressable
          style={styles.dismissArea}
          role="button"
          accessibilityLabel="Close date picker"
          onPress={onCancel}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.lg }]}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          {children}
          <ButtonRow>
            <Button label="Cancel" variant="neutral" onPress={onCancel} />
            <Button label="Set date" onPress={onConfirm} />
          </ButtonRow>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: COLORS.backdrop },
  dismissArea: { flex: 1 },
  sheet: {
    gap: SPACING.lg,
    paddingTop: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.card,
  },
});
