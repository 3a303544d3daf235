import { Linking } from 'react-native';
import { showToast } from '../../store/toastStore';

export function startPhoneCall(phone) {
  Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() => {
    showToast(`This device can't place calls. The number is ${phone}.`, 'info');
  });
}
