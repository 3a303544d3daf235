import { apiClient, withIdempotencyKey } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {{ state: Schemas['State'], category: Schemas['PriceCategory'] }} series
 * @returns {Promise<Schemas['PriceSummary']>}
 */
export function getPriceSummary(series) {
  return apiClient.get('/price-summaries', { params: series });
}

/**
 * @param {Schemas['NewPriceReport']} fields
 * @returns {Promise<Schemas['PriceReportReceipt']>}
 */
export function createPriceReport(fields, idempotencyKey) {
  return apiClient.post('/price-reports', fields, withIdempotencyKey(idempotencyKey));
}
