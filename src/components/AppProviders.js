import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { PAPER_THEME } from '../theme';
import ConfirmationDialog from './ConfirmationDialog';
import OverlayBackground from './OverlayBackground';
import Toast from './Toast';

/** PaperProvider hosts the portals, so it is innermost, and the toast after it covers sheets. */
export default function AppProviders({ queryClient, children }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <PaperProvider theme={PAPER_THEME}>
            <OverlayBackground>{children}</OverlayBackground>
            <ConfirmationDialog />
          </PaperProvider>
          <Toast />
          <StatusBar style="dark" />
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
