import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../theme';
import { formatMemberRecord } from '../../utils/formatters';
import Avatar from '../Avatar';
import FacilityCard from '../facilities/FacilityCard';
import Text from '../Text';

/** The top of a thread: who the other member is, and the barn that its owner attached. */
export default function ThreadIntro({ member, isEmpty, attachedFacility }) {
  return (
    <View style={styles.intro}>
      <View style={styles.member}>
        <Avatar name={member.pseudonym} size={56} />
        {isEmpty && <Text variant="strong">No messages yet</Text>}
        <Text variant="caption" align="center">
          {member.isDeleted ? 'No longer on Headroom' : formatMemberRecord(member)}
        </Text>
      </View>
      {attachedFacility && (
        <>
          <Text variant="label" color={COLORS.textSecondary}>
            {attachedFacility.isOwn ? 'You' : member.pseudonym} attached a barn
          </Text>
          <FacilityCard facility={attachedFacility} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.sm },
  member: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.xs },
});
