import { StyleSheet, View } from 'react-native';
import { useConfirmationStore } from '../store/confirmationStore';
import { useOverlayStore } from '../store/overlayStore';

/**
 * Hides the routes from screen readers while a sheet or dialog covers them. A portal is not a
 * native modal, so VoiceOver and TalkBack would otherwise read the screen behind it.
 */
export default function OverlayBackground({ children }) {
  const hasOpenSheet = useOverlayStore((state) => state.openSheetCount > 0);
  const hasOpenDialog = useConfirmationStore((state) => state.request !== null);
  const isCovered = hasOpenSheet || hasOpenDialog;

  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.background}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
