import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS } from '../theme';
import StatusBanners from './StatusBanners';

/**
 * The frame of every route: header, status banners, content and footer. `header` and `footer`
 * apply their own safe-area insets. `fullBleed` draws the content under the status bar and leaves
 * the top inset and StatusBanners to the caller.
 */
export default function Screen({ header, footer, offlineMessage, fullBleed = false, children }) {
  const insets = useSafeAreaInsets();
  const paddingTop = header || fullBleed ? 0 : insets.top;

  return (
    <View style={[styles.screen, { paddingTop }]}>
      {header}
      {!fullBleed && <StatusBanners offlineMessage={offlineMessage} />}
      <View style={styles.content}>{children}</View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.page },
  content: { flex: 1 },
});
