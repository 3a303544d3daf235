import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../theme';
import Skeleton from '../Skeleton';
import SkeletonGroup from '../SkeletonGroup';

export default function MessageSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton width="70%" height={72} radius={RADII.card} style={styles.own} />
      <Skeleton width="60%" height={56} radius={RADII.card} />
      <Skeleton width="45%" height={56} radius={RADII.card} style={styles.own} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1, justifyContent: 'flex-end', padding: SPACING.lg },
  own: { alignSelf: 'flex-end' },
});
