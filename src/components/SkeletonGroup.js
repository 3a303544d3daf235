import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { SPACING } from '../theme';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** Pulses the Skeleton shapes inside it and announces them once as "Loading". */
export default function SkeletonGroup({ style, children }) {
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.group, PULSE_ANIMATION, style]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
});
