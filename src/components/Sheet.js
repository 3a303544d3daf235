import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useOpenSheetRegistration } from '../store/overlayStore';
import SheetPanel from './SheetPanel';

/**
 * A bottom sheet as tall as its content, with a scrolling body and a fixed `footer`.
 * It renders in a portal, so `children` see the root layout's contexts and not the screen's.
 */
export default function Sheet({ visible, ...panelProps }) {
  const isFocused = useIsFocused();
  const isOpen = visible && isFocused;

  // Otherwise the field behind the sheet keeps the focus, and its keyboard takes the sheet's space.
  useLayoutEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  if (!isOpen) return null;

  return (
    <Portal>
      <SheetOverlay {...panelProps} />
    </Portal>
  );
}

// The area shrinks above the keyboard, so the sheet's footer stays reachable while typing.
function SheetOverlay(panelProps) {
  const [areaHeight, setAreaHeight] = useState();
  useOpenSheetRegistration();

  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <View
        role="dialog"
        aria-modal
        aria-label={panelProps.title}
        onAccessibilityEscape={() => panelProps.onClose()}
        onLayout={(event) => setAreaHeight(event.nativeEvent.layout.height)}
        style={styles.area}
      >
        <SheetPanel areaHeight={areaHeight} {...panelProps} />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
