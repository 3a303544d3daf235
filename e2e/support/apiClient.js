const axios = require('axios');

/**
 * An axios instance for arranging and inspecting data. Its calls resolve to the response body.
 *
 * @param {string} serverUrl
 * @param {string} [accessToken]
 */
function createApiClient(serverUrl, accessToken) {
  const client = axios.create({
    baseURL: `${serverUrl}/api/v1`,
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
    paramsSerializer: { indexes: null, encode: encodeURIComponent },
    proxy: false,
  });

  client.interceptors.response.use(
    (response) => response.data,
    (error) => {
      const body = JSON.stringify(error.response?.data);
      error.message = `${error.config.method} ${error.config.url}: ${error.message} ${body}`;
      throw error;
    },
  );
  return client;
}

module.exports = { createApiClient };
