import { useCreateFlag } from '../../hooks/useModeration';
import ReasonSheet from './ReasonSheet';

const PRESETS = ['Spam or scam', 'False details', 'Abusive', 'Reveals who someone is'].map(
  (reason) => ({ label: reason, value: reason }),
);

const TITLES = {
  facility: 'Flag this barn',
  wanted: 'Flag this Wanted post',
  classified: 'Flag this classified',
  message: 'Flag this message',
};

export default function FlagSheet({ targetType, targetId, visible, onClose }) {
  const { mutateAsync: createFlag } = useCreateFlag();

  return (
    <ReasonSheet
      // A draft and its idempotency key belong to one target.
      key={targetId}
      visible={visible}
      title={TITLES[targetType]}
      presets={PRESETS}
      hint="A moderator reads this. The author isn't told who flagged them."
      submitLabel="Send to moderators"
      successMessage="Flagged. A moderator will take a look."
      onSubmit={(reason, idempotencyKey) =>
        createFlag({ targetType, targetId, reason, idempotencyKey })
      }
      onClose={onClose}
    />
  );
}
