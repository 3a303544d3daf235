import { location } from '../../src/services/device/location';
import { getDevApiUrl } from '../getDevApiUrl';
import { createPreviewPush } from './createPreviewPush';
import PreviewMapView from './map/PreviewMapView';
import PreviewDatePicker from './PreviewDatePicker';
import { previewPhotoPicker } from './previewPhotoPicker';
import './preview.css';

const previewSecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

export function createPreviewServices() {
  return {
    // Each browser test has its own server, and sets this global before the page loads.
    apiUrl: window.HEADROOM_API_URL ?? getDevApiUrl(window.location.hostname),
    secureStorage: previewSecureStorage,
    MapView: PreviewMapView,
    DatePicker: PreviewDatePicker,
    location,
    photoPicker: previewPhotoPicker,
    push: createPreviewPush(),
    crashReporter: { captureException: (error) => console.error(error) },
  };
}
