import express from 'express';
import helmet from 'helmet';
import { createAlertRouter } from './alerts/routes.js';
import { createAuthRouter } from './auth/routes.js';
import { createBlockRouter } from './blocks/routes.js';
import { createClassifiedRouter } from './classifieds/routes.js';
import { API_BASE_PATH } from './contract.js';
import { createConversationRouter } from './conversations/routes.js';
import { ApiError } from './errors.js';
import { createFacilityRouter } from './facilities/routes.js';
import { createGeoRouter } from './geo/routes.js';
import { createContractValidator } from './http/contract-validator.js';
import { createErrorHandler } from './http/error-handler.js';
import { createRequestLogger } from './http/request-logger.js';
import { createListingSummaryRouter } from './listings/routes.js';
import { createMapPinRouter } from './map-pins/routes.js';
import { createMatchingRouter } from './matching/routes.js';
import { createModerationRouter } from './moderation/routes.js';
import { createPhotoRouter } from './photos/routes.js';
import { createPriceRouter } from './prices/routes.js';
import { createProfileRouter } from './profiles/routes.js';
import { createWantedPostRouter } from './wanted-posts/routes.js';

const MAX_JSON_BODY_SIZE = '64kb';

function createHealthRouter({ database }) {
  return express.Router().get('/health', (request, response) => {
    response.json(database.get("SELECT 'ok' AS status"));
  });
}

const ROUTER_FACTORIES = [
  createHealthRouter,
  createAuthRouter,
  createProfileRouter,
  createGeoRouter,
  createFacilityRouter,
  createWantedPostRouter,
  createListingSummaryRouter,
  createMatchingRouter,
  createMapPinRouter,
  createConversationRouter,
  createAlertRouter,
  createClassifiedRouter,
  createPhotoRouter,
  createPriceRouter,
  createBlockRouter,
  createModerationRouter,
];

export function createApp(context, { validateResponses = false } = {}) {
  const app = express();
  app.set('trust proxy', context.settings.trustedProxyCount);
  app.set('etag', false);

  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  app.use((request, response, next) => {
    // Keeps members' data out of the phone's HTTP cache, which outlives a sign-out.
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));
  app.use(createContractValidator(context, { validateResponses }));
  app.use(
    API_BASE_PATH,
    ROUTER_FACTORIES.map((createRouter) => createRouter(context)),
  );
  app.use(() => {
    throw new ApiError('not_found', `The path is not a route under ${API_BASE_PATH}`);
  });
  app.use(createErrorHandler(context));

  return app;
}
