import { useRouter } from 'expo-router';
import AccountActions from '../../src/components/account/AccountActions';
import IdentityDetailsCard from '../../src/components/account/IdentityDetailsCard';
import Banner from '../../src/components/Banner';
import Button from '../../src/components/Button';
import Card from '../../src/components/Card';
import EmptyState from '../../src/components/EmptyState';
import Screen from '../../src/components/Screen';
import ScrollBody from '../../src/components/ScrollBody';
import TabHeader from '../../src/components/TabHeader';
import { useProfileQuery } from '../../src/hooks/useProfile';

const REJECTED_NOTICE = {
  icon: 'account-alert-outline',
  tone: 'amber',
  title: "We couldn't approve you yet",
  message: 'Correct your details and a moderator will look again.',
};

const SUSPENDED_NOTICE = {
  icon: 'account-lock-outline',
  tone: 'red',
  title: 'Your account is suspended',
  message:
    "Your listings aren't shown and your active deals were cancelled. Only a moderator can lift this.",
};

export default function ApplicationScreen() {
  const router = useRouter();
  const { data: profile, refetch } = useProfileQuery();
  if (!profile) return null;

  const notice = profile.isSuspended ? SUSPENDED_NOTICE : REJECTED_NOTICE;

  return (
    <Screen header={<TabHeader title="Your account" />}>
      <ScrollBody onRefresh={refetch}>
        <Card>
          <EmptyState {...notice} />
          {profile.rejectionReason && (
            <Banner
              tone={notice.tone}
              title="From the moderator"
              message={profile.rejectionReason}
            />
          )}
          {!profile.isSuspended && (
            <Button label="Correct and resubmit" onPress={() => router.push('/application/edit')} />
          )}
        </Card>
        <IdentityDetailsCard profile={profile} />
        <AccountActions />
      </ScrollBody>
    </Screen>
  );
}
