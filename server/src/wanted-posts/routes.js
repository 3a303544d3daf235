import { createListingRouter } from '../listings/routes.js';
import { serializeOwnWantedPost, serializeWantedPostDetail } from './serializers.js';
import { confirmWantedPost, createWantedPost, updateWantedPost } from './service.js';

export function createWantedPostRouter(context) {
  return createListingRouter(context, {
    path: '/wanted-posts',
    listingType: 'wanted',
    operations: {
      create: createWantedPost,
      update: updateWantedPost,
      confirm: confirmWantedPost,
      serializeOwn: serializeOwnWantedPost,
      serializeDetail: serializeWantedPostDetail,
    },
  });
}
