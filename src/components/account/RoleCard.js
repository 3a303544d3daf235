import { useRouter } from 'expo-router';
import { useProfile } from '../../hooks/useProfile';
import { getOptions } from '../../utils/labels';
import Button from '../Button';
import Card from '../Card';
import ChipGroup from '../ChipGroup';
import Text from '../Text';

const ROLE_DESCRIPTIONS = {
  producer: 'Explore shows barns with space for your pigs.',
  owner: 'Explore shows producers who need space.',
};

const ADD_ROLE_LABELS = { producer: 'I also have barn space', owner: 'I also place pigs' };

export default function RoleCard() {
  const router = useRouter();
  const { profile, activeRole, setActiveRole } = useProfile();
  const options = getOptions('Role').filter((option) => profile.roles.includes(option.value));

  return (
    <Card title="Using Headroom as">
      <ChipGroup label="Role" options={options} value={activeRole} onChange={setActiveRole} />
      <Text variant="caption">{ROLE_DESCRIPTIONS[activeRole]}</Text>
      {options.length === 1 && (
        <Button
          compact
          variant="tinted"
          icon="plus"
          label={ADD_ROLE_LABELS[activeRole]}
          onPress={() => router.push('/account/edit?addsRole=true')}
        />
      )}
    </Card>
  );
}
