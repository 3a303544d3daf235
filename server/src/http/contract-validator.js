import OpenApiValidator from 'express-openapi-validator';
import mapValues from 'lodash-es/mapValues.js';
import { assertAccess } from '../auth/access.js';
import { authenticate } from '../auth/sessions.js';
import { contract } from '../contract.js';

function createSecurityHandler(context, accessLevel) {
  return (request) => {
    try {
      const accessToken = request.get('Authorization').replace(/^Bearer +/i, '');
      const { user, sessionId } = authenticate(context, accessToken);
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

/** Authorizes each request by its operation's security scheme, then validates it. */
export function createContractValidator(context, { validateResponses }) {
  return OpenApiValidator.middleware({
    apiSpec: structuredClone(contract),
    ajvFormats: { mode: 'full' },
    fileUploader: false,
    validateResponses,
    validateSecurity: {
      handlers: mapValues(contract.components.securitySchemes, (scheme, accessLevel) =>
        createSecurityHandler(context, accessLevel),
      ),
    },
  });
}
