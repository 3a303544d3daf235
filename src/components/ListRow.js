import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import Avatar from './Avatar';
import BadgeRow from './BadgeRow';
import Card from './Card';
import Text from './Text';
import Touchable from './Touchable';

/**
 * The striped row of every list. `children` render under the pressable summary and not inside it,
 * so that screen readers can reach the controls among them.
 */
export default function ListRow({
  tone,
  avatarName,
  title,
  subtitle,
  figure,
  figureCaption,
  figureCaptionColor,
  trailing,
  badges = [],
  onPress,
  accessibilityLabel,
  style,
  children,
}) {
  const Summary = onPress ? Touchable : View;

  return (
    <Card tone={tone} style={[styles.card, style]}>
      <Summary onPress={onPress} aria-label={accessibilityLabel} style={styles.summary}>
        <View style={styles.header}>
          {avatarName && <Avatar name={avatarName} />}
          <View style={styles.titles}>
            <Text variant="strong">{title}</Text>
            {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
          </View>
          {figure ? (
            <View style={styles.figure}>
              <Text variant="title">{figure}</Text>
              {figureCaption ? (
                <Text variant="caption" color={figureCaptionColor} align="right">
                  {figureCaption}
                </Text>
              ) : null}
            </View>
          ) : null}
          {trailing}
        </View>
        <BadgeRow badges={badges} />
      </Summary>
      {children ? <View style={styles.footer}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  summary: { gap: SPACING.sm, padding: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  titles: { flex: 1 },
  figure: { maxWidth: '45%', alignItems: 'flex-end' },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
