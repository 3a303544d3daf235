import { addListingRoutes } from '../listings/routes.js';
import { serializeOwnWantedPost, serializeWantedPostDetail } from './serializers.js';
import { confirmWantedPost, createWantedPost, updateWantedPost } from './service.js';

export function addWantedPostRoutes(router, context) {
  addListingRoutes(router, context, {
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
