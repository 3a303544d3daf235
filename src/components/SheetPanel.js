import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { COLORS, RADII, SPACING } from '../theme';
import IconButton from './IconButton';
import Text from './Text';

const HANDLE_HEIGHT = 24;
const ANIMATION_CONFIG = { duration: 220 };

function Handle() {
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

/** The visible part of Sheet. */
export default function SheetPanel({
  title,
  subtitle,
  footer,
  areaHeight,
  scrollViewProps,
  onClose,
  children,
}) {
  const insets = useSafeAreaInsets();
  const maxHeight = areaHeight && areaHeight - insets.top - HANDLE_HEIGHT - SPACING.md;
  const paddingBottom = Math.max(insets.bottom, SPACING.lg);
  useHardwareBack(onClose);

  return (
    <>
      <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={styles.backdrop} />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableOverDrag={false}
        overDragResistanceFactor={0}
        // Only the handle drags the sheet: sliders and the body need their own gestures.
        enableContentPanningGesture={false}
        animationConfigs={ANIMATION_CONFIG}
        handleComponent={Handle}
        backgroundComponent={Background}
        onClose={onClose}
      >
        <BottomSheetView style={{ maxHeight, paddingBottom }}>
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text variant="title" role="heading" numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
            </View>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
            {...scrollViewProps}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </BottomSheetView>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: COLORS.backdrop },
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.card,
    pointerEvents: 'none',
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleBar: {
    width: 40,
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.borderStrong,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  titles: { flex: 1 },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
