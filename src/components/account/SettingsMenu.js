import { useRouter } from 'expo-router';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { useMembership } from '../../hooks/useMembership';
import { useProfile } from '../../hooks/useProfile';
import { SPACING } from '../../theme';
import Card from '../Card';
import MenuRow from '../MenuRow';

export default function SettingsMenu() {
  const router = useRouter();
  const { profile, isVerified } = useProfile();
  const { data: membership } = useMembership();

  const links = [
    profile.isModerator &&
      isVerified && {
        href: '/review-queue',
        icon: 'shield-check-outline',
        label: 'Review queue',
        description: 'Applicants and flagged posts',
      },
    isVerified && {
      href: '/alerts',
      icon: 'bell-ring-outline',
      label: 'Alerts and saved searches',
    },
    { href: '/account/notifications', icon: 'tune-variant', label: 'Notification settings' },
    { href: '/account/blocked-members', icon: 'account-cancel-outline', label: 'Blocked members' },
    membership?.offers.length > 0 && {
      href: '/account/membership',
      icon: 'star-circle-outline',
      label: 'Membership',
      description: membership.entitlements.map(({ title }) => title).join(', '),
    },
  ].filter(Boolean);

  return (
    <Card style={styles.card}>
      {links.map(({ href, ...rowProps }, index) => (
        <Fragment key={href}>
          {index > 0 && <Divider />}
          <MenuRow hasChevron onPress={() => router.push(href)} {...rowProps} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs },
});
