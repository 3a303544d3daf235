import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../theme';
import Skeleton from './Skeleton';
import SkeletonGroup from './SkeletonGroup';

export default function DetailSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton width="55%" height={26} />
      <Skeleton width="80%" />
      <Skeleton height={64} radius={RADII.control} />
      <Skeleton height={132} radius={RADII.card} />
      <Skeleton height={132} radius={RADII.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { padding: SPACING.lg },
});
