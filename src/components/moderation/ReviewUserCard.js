import upperFirst from 'lodash/upperFirst';
import { formatDaysAgo } from '../../utils/formatters';
import { LABELS } from '../../utils/labels';
import DetailRow from '../DetailRow';
import ListRow from '../ListRow';

/** An account as a moderator sees it, with the decision's controls as `children`. */
export default function ReviewUserCard({ user, children }) {
  return (
    <ListRow
      tone={user.isSuspended ? 'red' : 'amber'}
      avatarName={user.realName}
      title={user.realName}
      subtitle={user.company}
      badges={user.roles.map((role) => ({ label: LABELS.Role[role] }))}
    >
      <DetailRow icon="incognito" label="Pseudonym" value={user.pseudonym} />
      <DetailRow icon="map-marker-outline" label="Area" value={user.homeAreaName} />
      {user.phone && <DetailRow icon="phone-outline" label="Phone" value={user.phone} />}
      <DetailRow
        icon="clock-outline"
        label="Applied"
        value={upperFirst(formatDaysAgo(user.appliedAt))}
      />
      {children}
    </ListRow>
  );
}
