let registeredServices = null;

/** @param {import('./interfaces').Services} services */
export function setServices(services) {
  registeredServices = services;
}

/**
 * The services for code outside React, such as the HTTP client and the stores. Call it when a
 * service is needed, not at module scope, which can run before the entry point registers them.
 *
 * @returns {import('./interfaces').Services}
 */
export function getServices() {
  if (!registeredServices) {
    throw new Error('getServices() was called before setServices()');
  }
  return registeredServices;
}
