import { Keyboard } from 'react-native';
import { create } from 'zustand';

export const useConfirmationStore = create(() => ({ request: null }));

export function resolveConfirmation(isConfirmed) {
  const { request } = useConfirmationStore.getState();
  useConfirmationStore.setState({ request: null });
  request?.resolve(isConfirmed);
}

/**
 * Opens the confirmation dialog, cancelling any request that is still open.
 *
 * @param {object} options
 * @param {string} options.title
 * @param {string} options.confirmLabel
 * @param {string} [options.message]
 * @param {string[]} [options.details] Bullet points under `message`.
 * @param {string | null} [options.cancelLabel] null leaves a notice with one button.
 * @param {string} [options.icon]
 * @param {boolean} [options.destructive]
 * @returns {Promise<boolean>} Whether the user confirmed.
 */
export function requestConfirmation({ cancelLabel = 'Cancel', ...options }) {
  resolveConfirmation(false);
  Keyboard.dismiss();
  return new Promise((resolve) => {
    useConfirmationStore.setState({ request: { ...options, cancelLabel, resolve } });
  });
}
