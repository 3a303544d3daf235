import { getNearestZipCode, getZipCode } from './zip-codes.js';

export function addGeoRoutes(router, { database }) {
  router.get('/zip-codes/:zip', (request, response) => {
    response.json(getZipCode(database, request.params.zip));
  });

  router.get('/nearest-zip-code', (request, response) => {
    response.json(getNearestZipCode(database, request.query));
  });
}
