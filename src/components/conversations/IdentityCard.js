import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING, TONES } from '../../theme';
import { formatEventMessage } from '../../utils/conversationText';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Text from '../Text';
import { startPhoneCall } from './startPhoneCall';

export default function IdentityCard({ pseudonym, identity: { realName, company, phone } }) {
  return (
    <View style={styles.card}>
      <Text variant="caption" color={TONES.green.text}>
        {formatEventMessage({ kind: 'identity' }, { isOwn: false, pseudonym })}
      </Text>
      <View style={styles.person}>
        <View style={styles.iconCircle}>
          <Icon name="account-check" color={COLORS.heading} />
        </View>
        <View style={styles.texts}>
          <Text selectable variant="strong">
            {realName}
          </Text>
          <Text selectable variant="caption">
            {company}
          </Text>
          {phone && (
            <Text selectable variant="caption">
              {phone}
            </Text>
          )}
        </View>
        {phone && (
          <IconButton
            variant="primary"
            icon="phone"
            label={`Call ${realName}`}
            onPress={() => startPhoneCall(phone)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: TONES.green.border,
    backgroundColor: TONES.green.fill,
  },
  person: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  iconCircle: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.card,
  },
  texts: { flex: 1 },
});
