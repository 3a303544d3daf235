import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import Chip from '../../src/components/Chip';
import { useIsSignedOut } from '../../src/store/sessionStore';
import { SPACING } from '../../src/theme';
import TestLoginList from './TestLoginList';

function TestLoginPicker() {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View style={styles.picker}>
      <Chip
        label="Test logins"
        icon={isOpen ? 'close' : 'flask-outline'}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <TestLoginList />}
    </View>
  );
}

/** Offers the seeded accounts in a corner of the app, while nobody is signed in. */
export default function TestLoginOverlay({ children }) {
  const isSignedOut = useIsSignedOut();

  return (
    <>
      {children}
      {isSignedOut && <TestLoginPicker />}
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    position: 'absolute',
    // The overlay is outside the router, which provides the safe area to the app.
    bottom: (initialWindowMetrics?.insets.bottom ?? 0) + SPACING.sm,
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
