/** Logs the route's template and never the URL, whose path and query hold ZIP codes and points. */
export function createRequestLogger(logger) {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.on('finish', () => {
      logger.info({
        method: request.method,
        route: request.openapi?.openApiRoute,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startedAt),
      });
    });
    next();
  };
}
