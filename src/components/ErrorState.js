import { getErrorMessage } from '../utils/errorMessages';
import EmptyState from './EmptyState';

const DEFAULT_APPEARANCE = { icon: 'alert-circle-outline', tone: 'red', title: "That didn't load" };

const APPEARANCE_BY_CODE = {
  network_unavailable: { icon: 'cloud-off-outline', tone: 'amber', title: 'No connection' },
  timeout: { icon: 'timer-sand', tone: 'amber', title: 'This is taking too long' },
  not_found: { icon: 'eye-off-outline', tone: 'slate', title: 'Not available', isFinal: true },
  forbidden: { icon: 'lock-outline', tone: 'slate', title: 'Not open to you', isFinal: true },
  verification_required: {
    icon: 'account-clock-outline',
    tone: 'blue',
    title: 'Awaiting verification',
    message: 'This opens as soon as a moderator approves your account.',
    isFinal: true,
  },
};

export default function ErrorState({ error, onRetry }) {
  const { isFinal, ...appearance } = APPEARANCE_BY_CODE[error.code] ?? DEFAULT_APPEARANCE;
  const retryAction = { label: 'Retry', variant: 'tinted', onPress: onRetry };

  return (
    <EmptyState
      message={getErrorMessage(error)}
      action={isFinal ? undefined : retryAction}
      {...appearance}
    />
  );
}
