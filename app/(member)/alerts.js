import { useRouter } from 'expo-router';
import { useState } from 'react';
import AlertList from '../../src/components/alerts/AlertList';
import SavedSearchList from '../../src/components/alerts/SavedSearchList';
import BackHeader from '../../src/components/BackHeader';
import ChipGroup from '../../src/components/ChipGroup';
import IconButton from '../../src/components/IconButton';
import Screen from '../../src/components/Screen';
import { useProfile } from '../../src/hooks/useProfile';

const SECTION_OPTIONS = [
  { value: 'alerts', label: 'Alerts' },
  { value: 'saved-searches', label: 'Saved searches' },
];

export default function AlertsScreen() {
  const router = useRouter();
  const { profile } = useProfile();
  const [section, setSection] = useState('alerts');
  const List = section === 'alerts' ? AlertList : SavedSearchList;

  const sectionChips = profile.roles.includes('producer') && (
    <ChipGroup label="Section" options={SECTION_OPTIONS} value={section} onChange={setSection} />
  );
  const settingsButton = (
    <IconButton
      icon="cog-outline"
      label="Notification settings"
      onPress={() => router.push('/account/notifications')}
    />
  );

  return (
    <Screen header={<BackHeader title="Alerts" actions={settingsButton} />}>
      <List header={sectionChips} />
    </Screen>
  );
}
