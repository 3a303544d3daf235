import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { uploadPhoto } from '../api/photos';

/**
 * Uploads an editor's new photos in the background. `statusById` holds `{ progress }`, `{ error }`
 * or `{ isUploaded }` for each photo that `startUpload` was called with.
 */
export function usePhotoUploads() {
  const [uploadsById] = useState(() => new Map());
  const [statusById, setStatusById] = useState({});
  // A scope runs its mutations in turn, so a weak signal is not split six ways.
  const { mutateAsync } = useMutation({
    scope: { id: 'photo-uploads' },
    gcTime: 0,
    mutationFn: ({ file, ...options }) => uploadPhoto(file, options),
  });

  useEffect(() => () => uploadsById.forEach(({ controller }) => controller.abort()), [uploadsById]);

  const sendFile = async (id, file, signal) => {
    const setStatus = (status) => setStatusById((current) => ({ ...current, [id]: status }));
    setStatus({ progress: 0 });
    try {
      const onProgress = (progress) => setStatus({ progress });
      const { url } = await mutateAsync({ file, signal, onProgress });
      setStatus({ isUploaded: true });
      return url;
    } catch (error) {
      setStatus({ error });
      return null;
    }
  };

  const startUpload = (id, file) => {
    const controller = new AbortController();
    uploadsById.set(id, { file, controller, pendingUrl: sendFile(id, file, controller.signal) });
  };

  return {
    statusById,
    startUpload,
    retryUpload: (id) => startUpload(id, uploadsById.get(id).file),
    cancelUpload: (id) => uploadsById.get(id)?.controller.abort(),
    /** Resolves to each photo's URL once its upload has ended; null for one that failed. */
    waitForUrls: (photos) =>
      Promise.all(photos.map(({ id, url }) => url ?? uploadsById.get(id).pendingUrl)),
  };
}
