import { getClientNetwork } from '../http/client-network.js';
import { consumeRateLimit } from '../rate-limits.js';
import { refreshSession, revokeSession } from './sessions.js';
import { normalizeEmail, redeemSignInCode, sendSignInCode } from './sign-in-codes.js';

export function addAuthRoutes(router, context) {
  router.post('/auth/codes', async (request, response) => {
    const email = normalizeEmail(request.body.email);
    await consumeRateLimit(context, 'codesPerIp', getClientNetwork(request));
    await consumeRateLimit(context, 'codesPerEmail', email);
    try {
      await sendSignInCode(context, email);
    } catch (error) {
      // Retrying through an SMTP outage must not lock the address out afterwards.
      await context.rateLimiters.codesPerEmail.reward(email);
      throw error;
    }
    response.status(202).end();
  });

  router.post('/auth/sessions', async (request, response) => {
    const email = normalizeEmail(request.body.email);
    await consumeRateLimit(context, 'signInsPerIp', getClientNetwork(request));
    response.status(201).json(redeemSignInCode(context, email, request.body.code));
  });

  router.post('/auth/sessions/refresh', (request, response) => {
    response.json(refreshSession(context, request.body.refreshToken));
  });

  router.delete('/auth/sessions/current', (request, response) => {
    revokeSession(context, request.user, request.sessionId);
    response.status(204).end();
  });
}
