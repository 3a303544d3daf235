import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { requestConfirmation } from '../store/confirmationStore';

const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: "What you typed here won't be saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/** Asks before the back button, a swipe or Android's back leaves a changed `useDraftForm` form. */
export function useDiscardConfirmation(form) {
  const navigation = useNavigation();

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    if (form.isSaved() || (await requestConfirmation(DISCARD_CONFIRMATION))) {
      navigation.dispatch(data.action);
    }
  });
}
