import { addListingRoutes } from '../listings/routes.js';
import { serializeFacilityDetail, serializeOwnFacility } from './serializers.js';
import { confirmFacility, createFacility, updateFacility } from './service.js';

export function addFacilityRoutes(router, context) {
  addListingRoutes(router, context, {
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
