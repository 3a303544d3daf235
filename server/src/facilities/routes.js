import { createListingRouter } from '../listings/routes.js';
import { serializeFacilityDetail, serializeOwnFacility } from './serializers.js';
import { confirmFacility, createFacility, updateFacility } from './service.js';

export function createFacilityRouter(context) {
  return createListingRouter(context, {
    path: '/facilities',
    listingType: 'facility',
    operations: {
      create: createFacility,
      update: updateFacility,
      confirm: confirmFacility,
      serializeOwn: serializeOwnFacility,
      serializeDetail: serializeFacilityDetail,
    },
  });
}
