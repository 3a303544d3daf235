import { useRouter } from 'expo-router';
import AccountActions from '../../../src/components/account/AccountActions';
import IdentityDetailsCard from '../../../src/components/account/IdentityDetailsCard';
import ProfileSummaryCard from '../../../src/components/account/ProfileSummaryCard';
import RoleCard from '../../../src/components/account/RoleCard';
import SettingsMenu from '../../../src/components/account/SettingsMenu';
import Button from '../../../src/components/Button';
import Screen from '../../../src/components/Screen';
import ScrollBody from '../../../src/components/ScrollBody';
import TabHeader from '../../../src/components/TabHeader';
import { useProfileQuery } from '../../../src/hooks/useProfile';

export default function ProfileScreen() {
  const router = useRouter();
  const { data: profile, refetch } = useProfileQuery();

  const editButton = (
    <Button
      compact
      variant="tinted"
      icon="pencil-outline"
      label="Edit"
      aria-label="Edit profile"
      onPress={() => router.push('/account/edit')}
    />
  );

  return (
    <Screen header={<TabHeader title="Profile" actions={editButton} />}>
      <ScrollBody onRefresh={refetch}>
        <ProfileSummaryCard profile={profile} />
        <RoleCard />
        <SettingsMenu />
        <IdentityDetailsCard profile={profile} />
        <AccountActions />
      </ScrollBody>
    </Screen>
  );
}
