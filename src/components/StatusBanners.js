import { useProfile } from '../hooks/useProfile';
import { useIsOnline } from '../store/connectivityStore';
import Banner from './Banner';

/** The offline and awaiting-verification strips. `style` applies to each. */
export default function StatusBanners({
  offlineMessage = "You're offline. Showing what was saved.",
  style,
}) {
  const isOnline = useIsOnline();
  const { profile } = useProfile();

  return (
    <>
      {!isOnline && (
        <Banner
          fullWidth
          role="alert"
          tone="amber"
          icon="cloud-off-outline"
          message={offlineMessage}
          style={style}
        />
      )}
      {profile?.verification === 'pending' && (
        <Banner
          fullWidth
          tone="blue"
          icon="account-clock-outline"
          title="Awaiting verification"
          message="We'll email you when you're approved."
          style={style}
        />
      )}
    </>
  );
}
