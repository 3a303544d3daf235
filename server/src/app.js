import express from 'express';
import helmet from 'helmet';
import { addAlertRoutes } from './alerts/routes.js';
import { addAuthRoutes } from './auth/routes.js';
import { addBlockRoutes } from './blocks/routes.js';
import { addClassifiedRoutes } from './classifieds/routes.js';
import { API_BASE_PATH } from './contract.js';
import { addConversationRoutes } from './conversations/routes.js';
import { addFacilityRoutes } from './facilities/routes.js';
import { addGeoRoutes } from './geo/routes.js';
import { createContractValidator } from './http/contract-validator.js';
import { createErrorHandler } from './http/error-handler.js';
import { createRequestLogger } from './http/request-logger.js';
import { addListingSummaryRoutes } from './listings/routes.js';
import { addMapPinRoutes } from './map-pins/routes.js';
import { addMatchingRoutes } from './matching/routes.js';
import { addModerationRoutes } from './moderation/routes.js';
import { addPhotoRoutes } from './photos/routes.js';
import { addPriceRoutes } from './prices/routes.js';
import { addProfileRoutes } from './profiles/routes.js';
import { addWantedPostRoutes } from './wanted-posts/routes.js';

const MAX_JSON_BODY_SIZE = '64kb';

// The server sends only JSON and JPEG. One policy forbids all active content and framing, which
// leaves the headers that protect HTML pages with nothing to do.
const SECURITY_HEADERS = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

function addHealthRoutes(router, { database }) {
  router.get('/health', (request, response) => {
    response.json(database.get("SELECT 'ok' AS status"));
  });
}

const ROUTE_ADDERS = [
  addHealthRoutes,
  addAuthRoutes,
  addProfileRoutes,
  addGeoRoutes,
  addFacilityRoutes,
  addWantedPostRoutes,
  addListingSummaryRoutes,
  addMatchingRoutes,
  addMapPinRoutes,
  addConversationRoutes,
  addAlertRoutes,
  addClassifiedRoutes,
  addPhotoRoutes,
  addPriceRoutes,
  addBlockRoutes,
  addModerationRoutes,
];

/** All areas share one router, because Express yields to the event loop after each that misses. */
function createApiRouter(context) {
  const router = express.Router();
  for (const addRoutes of ROUTE_ADDERS) addRoutes(router, context);
  return router;
}

export function createApp(context, { validateResponses = false } = {}) {
  const app = express();
  app.set('trust proxy', context.settings.trustedProxyCount);
  app.set('etag', false);
  app.disable('x-powered-by');

  app.use(createRequestLogger(context.logger));
  app.use(helmet(SECURITY_HEADERS));
  app.use((request, response, next) => {
    // Keeps members' data out of the phone's HTTP cache, which outlives a sign-out.
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));
  app.use(createContractValidator(context, { validateResponses }));
  app.use(API_BASE_PATH, createApiRouter(context));
  app.use(createErrorHandler(context));

  return app;
}
