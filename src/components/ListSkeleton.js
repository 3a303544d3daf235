import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../theme';
import Card from './Card';
import Skeleton from './Skeleton';
import SkeletonGroup from './SkeletonGroup';

export default function ListSkeleton({ rowCount = 4, style }) {
  return (
    <SkeletonGroup style={style}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <View style={styles.row}>
            <Skeleton width={42} height={42} radius={RADII.pill} />
            <View style={styles.lines}>
              <Skeleton width="60%" />
              <Skeleton width="85%" height={12} />
            </View>
            <Skeleton width={56} height={24} />
          </View>
          <View style={styles.row}>
            <Skeleton width={96} height={24} />
            <Skeleton width={72} height={24} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  lines: { flex: 1, gap: SPACING.sm },
});
