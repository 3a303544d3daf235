import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../theme';
import { isFileRefused } from '../../utils/uploadErrors';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

function OverlayText({ children }) {
  return (
    <Text variant="label" color={COLORS.onPrimary} align="center" maxFontSizeMultiplier={1.2}>
      {children}
    </Text>
  );
}

/** Covers a photo's tile while its upload runs or after it failed. */
export default function UploadOverlay({ photoName, progress, error, disabled, onRetry }) {
  if (!error) {
    const percent = Math.round(progress * 100);
    return (
      <View
        accessible
        role="progressbar"
        aria-label={`Uploading ${photoName}`}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.overlay}
      >
        <OverlayText>{percent}%</OverlayText>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      </View>
    );
  }

  if (isFileRefused(error)) {
    return (
      <View style={[styles.overlay, styles.failed]}>
        <Icon name="alert-circle-outline" color={COLORS.onPrimary} />
        <OverlayText>Can&apos;t use</OverlayText>
      </View>
    );
  }

  return (
    <Touchable
      aria-label={`Retry ${photoName}`}
      disabled={disabled}
      onPress={onRetry}
      style={[styles.overlay, styles.failed]}
    >
      <Icon name="refresh" color={COLORS.onPrimary} />
      <OverlayText>Retry</OverlayText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    padding: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: COLORS.backdrop,
  },
  failed: { borderWidth: 2, borderColor: COLORS.danger },
  track: {
    alignSelf: 'stretch',
    height: 6,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.border,
  },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: COLORS.accent },
});
