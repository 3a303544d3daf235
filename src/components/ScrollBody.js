import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { COLORS, SPACING } from '../theme';

/** Padded scrolling content. `onRefresh` returns a promise and enables pull to refresh. */
export default function ScrollBody({ onRefresh, contentStyle, children }) {
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl tintColor={COLORS.primary} {...refreshProps} />}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + SPACING.lg },
        contentStyle,
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
});
