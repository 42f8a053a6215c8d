/**
 * Returns middleware that logs one line per response. It logs the route pattern and never the URL,
 * which can hold a media token or show which class a member chose.
 */
export function createRequestLogger(logger) {
  return function logRequest(request, response, next) {
    const startTime = performance.now();
    response.on('finish', () => {
      logger.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        'Request completed',
      );
    });
    next();
  };
}
