import { useState } from 'react';
import { Linking } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { requestConfirmation } from '../store/confirmationStore';
import { showToast } from '../store/toastStore';
import { formatCount } from '../utils/formatters';

const SOURCE_NAMES = { library: 'photos', camera: 'camera' };

async function promptForSettings(source) {
  const isConfirmed = await requestConfirmation({
    icon: 'cog-outline',
    title: `Allow access to your ${SOURCE_NAMES[source]}`,
    message: 'Turn it on for Headroom in Settings, then come back. Your post is kept.',
    confirmLabel: 'Open settings',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) Linking.openSettings();
}

/**
 * `pickPhotos(source, limit)` resolves to the picked photos, and explains a refusal or failure to
 * the user. `activeSource` is set while the picker is open and while it resizes.
 */
export function usePhotoPicker() {
  const { photoPicker } = useServices();
  const [activeSource, setActiveSource] = useState(null);

  const pickPhotos = async (source, limit) => {
    setActiveSource(source);
    try {
      const { status, photos, unreadableCount } = await photoPicker.pickPhotos({ source, limit });
      if (status === 'denied') promptForSettings(source);
      if (unreadableCount > 0) {
        showToast(`${formatCount(unreadableCount, 'file')} couldn't be read as a photo.`, 'error');
      }
      return photos ?? [];
    } catch {
      showToast(`Headroom couldn't open your ${SOURCE_NAMES[source]}.`, 'error');
      return [];
    } finally {
      setActiveSource(null);
    }
  };

  return { pickPhotos, activeSource };
}
