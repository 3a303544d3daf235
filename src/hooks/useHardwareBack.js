import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/**
 * Calls `onBack` in place of navigating when Android's back button is pressed. It subscribes once,
 * because the latest subscriber wins and a re-render must not overtake a dialog opened since.
 */
export function useHardwareBack(onBack) {
  const handleBack = useEffectEvent(() => onBack());

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
