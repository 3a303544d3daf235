import { useProfile } from '../../hooks/useProfile';
import { useUpdateProfile } from '../../hooks/useProfileMutations';
import { useIsOnline } from '../../store/connectivityStore';
import { showErrorToast } from '../../store/toastStore';
import SwitchRow from '../SwitchRow';

/** Shows the new value while it saves, and the saved one again if that fails. */
export default function NotificationSwitch({ name, label, description }) {
  const { profile } = useProfile();
  const isOnline = useIsOnline();
  const { mutate, isPending, variables } = useUpdateProfile();
  const { notificationSettings } = isPending ? variables : profile;

  const handleChange = (isEnabled) =>
    mutate({ notificationSettings: { [name]: isEnabled } }, { onError: showErrorToast });

  return (
    <SwitchRow
      label={label}
      description={description}
      value={notificationSettings[name]}
      disabled={!isOnline}
      onValueChange={handleChange}
    />
  );
}
