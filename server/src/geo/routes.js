import { Router } from 'express';
import { getNearestZipCode, getZipCode } from './zip-codes.js';

export function createGeoRouter({ database }) {
  const router = Router();

  router.get('/zip-codes/:zip', (request, response) => {
    response.json(getZipCode(database, request.params.zip));
  });

  router.get('/nearest-zip-code', (request, response) => {
    response.json(getNearestZipCode(database, request.query));
  });

  return router;
}
