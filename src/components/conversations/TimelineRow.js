import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import DaySeparator from './DaySeparator';
import EventMessage from './EventMessage';
import IdentityCard from './IdentityCard';
import TextMessage from './TextMessage';
import ThreadIntro from './ThreadIntro';
import ThreadPrompts from './ThreadPrompts';
import UnsentMessage from './UnsentMessage';

const COMPONENTS_BY_TYPE = {
  intro: ThreadIntro,
  day: DaySeparator,
  text: TextMessage,
  event: EventMessage,
  identity: IdentityCard,
  unsent: UnsentMessage,
  prompts: ThreadPrompts,
};

/** Takes the fields of a `buildTimeline` row as separate props, which is what `memo` compares. */
function TimelineRow({ type, ...rowProps }) {
  const RowComponent = COMPONENTS_BY_TYPE[type];

  return (
    <View style={styles.row}>
      <RowComponent {...rowProps} />
    </View>
  );
}

export default memo(TimelineRow);

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
