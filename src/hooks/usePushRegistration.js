import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../services/ServicesContext';
import { useIsOnline } from '../store/connectivityStore';
import { useProfile } from './useProfile';
import { useUpdateProfile } from './useProfileMutations';

/** Saves this phone's push token. It waits for approval, before which nothing would notify. */
export function usePushRegistration() {
  const { push, crashReporter } = useServices();
  const { profile, isVerified } = useProfile();
  const isOnline = useIsOnline();
  const { mutate: updateProfile } = useUpdateProfile();
  const canRegister = isVerified && isOnline;

  const saveToken = useEffectEvent((pushToken) => {
    if (pushToken && profile && pushToken !== profile.pushToken) updateProfile({ pushToken });
  });

  useEffect(() => {
    if (!canRegister) return;
    push
      .register()
      .then((pushToken) => saveToken(pushToken))
      .catch((error) => crashReporter.captureException(error));
  }, [canRegister, crashReporter, push]);
}
