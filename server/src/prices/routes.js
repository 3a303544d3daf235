import { createPriceReport, getNextReportAt } from './reports.js';
import { getPriceSummary } from './summaries.js';

export function addPriceRoutes(router, context) {
  router.post('/price-reports', (request, response) => {
    const { user, body } = request;
    createPriceReport(context, user, body, request.get('Idempotency-Key'));
    response.status(201).json({ nextReportAt: getNextReportAt(context, user, body) });
  });

  router.get('/price-summaries', ({ user, query }, response) => {
    response.json({
      ...getPriceSummary(context, query),
      nextReportAt: getNextReportAt(context, user, query),
    });
  });
}
