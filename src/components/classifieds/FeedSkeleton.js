import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../theme';
import Skeleton from '../Skeleton';
import SkeletonGroup from '../SkeletonGroup';

const ROW_COUNT = 2;

export default function FeedSkeleton({ columnCount }) {
  return (
    <SkeletonGroup>
      {times(ROW_COUNT, (rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {times(columnCount, (columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              <Skeleton height={128} radius={RADII.card} />
              <Skeleton width="45%" height={20} />
              <Skeleton width="90%" />
              <Skeleton width="65%" />
            </View>
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  cell: { flex: 1, gap: SPACING.sm, paddingBottom: SPACING.sm },
});
