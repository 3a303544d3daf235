import { formatTown } from '../../utils/formatters';
import Card from '../Card';
import DetailRow from '../DetailRow';
import Text from '../Text';

export default function IdentityDetailsCard({ profile }) {
  return (
    <Card title="Private details">
      <DetailRow icon="account-outline" label="Name" value={profile.realName} />
      <DetailRow icon="domain" label="Company" value={profile.company} />
      <DetailRow icon="phone-outline" label="Phone" value={profile.phone ?? 'Not given'} />
      <DetailRow icon="map-marker-outline" label="Home" value={formatTown(profile.home)} />
      <DetailRow icon="email-outline" label="Email" value={profile.email} />
      <Text variant="caption">
        Members see your name, company and phone only in chats where you share them.
      </Text>
    </Card>
  );
}
