import OpenApiValidator from 'express-openapi-validator';
import mapValues from 'lodash-es/mapValues.js';
import memoize from 'lodash-es/memoize.js';
import { assertAccess } from '../auth/access.js';
import { authenticate } from '../auth/sessions.js';
import { API_BASE_PATH, contract } from '../contract.js';
import { ApiError } from '../errors.js';

function createSecurityHandler(accessLevel) {
  return (request) => {
    try {
      const accessToken = request.get('Authorization').replace(/^Bearer +/i, '');
      const { user, sessionId } = authenticate(request.context, accessToken);
      assertAccess(user, accessLevel);
      Object.assign(request, { user, sessionId });
      return true;
    } catch (error) {
      // The validator replaces a handler's error with one that has no code.
      request.accessError = error;
      throw error;
    }
  };
}

/** Compiling the contract takes 0.3 s, so all apps in a process share the result. */
const getOpenApiMiddleware = memoize((validateResponses) =>
  OpenApiValidator.middleware({
    apiSpec: structuredClone(contract),
    ajvFormats: { mode: 'full' },
    fileUploader: false,
    validateResponses,
    validateSecurity: {
      handlers: mapValues(contract.components.securitySchemes, (scheme, accessLevel) =>
        createSecurityHandler(accessLevel),
      ),
    },
  }),
);

/**
 * The validator matches the raw URL and skips what it does not know, while Express routes the
 * parsed path. Where the two differ, as with a fragment, a handler would run unauthorized.
 */
function refuseUnvalidatedRequest(request, response, next) {
  const [rawPath] = request.originalUrl.split('?');
  if (!request.openapi || rawPath !== request.path) {
    throw new ApiError('not_found', `The path is not a route under ${API_BASE_PATH}`);
  }
  next();
}

/** Authorizes each request by its operation's security scheme, then validates it. */
export function createContractValidator(context, { validateResponses }) {
  function attachContext(request, response, next) {
    request.context = context;
    next();
  }
  return [attachContext, getOpenApiMiddleware(validateResponses), refuseUnvalidatedRequest];
}
