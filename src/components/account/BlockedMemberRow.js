import { useActionGate } from '../../hooks/useActionGate';
import { useUnblockMember } from '../../hooks/useBlocks';
import { formatMemberRecord } from '../../utils/formatters';
import Button from '../Button';
import ListRow from '../ListRow';

export default function BlockedMemberRow({ member }) {
  const { gateAction } = useActionGate();
  const { mutate: unblockMember, isPending } = useUnblockMember();

  return (
    <ListRow
      tone="slate"
      avatarName={member.pseudonym}
      title={member.pseudonym}
      subtitle={formatMemberRecord(member)}
      trailing={
        <Button
          compact
          variant="neutral"
          label="Unblock"
          aria-label={`Unblock ${member.pseudonym}`}
          loading={isPending}
          onPress={gateAction(() => unblockMember(member))}
        />
      }
    />
  );
}
