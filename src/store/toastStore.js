import { create } from 'zustand';
import { getErrorMessage } from '../utils/errorMessages';

export const useToastStore = create(() => ({ toast: null }));

/** @param {'success' | 'info' | 'error'} [type] */
export function showToast(message, type = 'success') {
  useToastStore.setState({ toast: { message, type } });
}

export function showErrorToast(error) {
  showToast(getErrorMessage(error), 'error');
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
