import supertest from 'supertest';
import { API_BASE_PATH } from '../../src/contract.js';

/** `get(path, query)`, `post(path, body)` and so on return supertest requests. */
export function createApiClient(origin, accessToken) {
  function createRequest(method, path) {
    const request = supertest(origin)[method](`${API_BASE_PATH}${path}`);
    return accessToken ? request.auth(accessToken, { type: 'bearer' }) : request;
  }

  return {
    get: (path, query = {}) => createRequest('get', path).query(query),
    post: (path, body) => createRequest('post', path).send(body),
    put: (path, body) => createRequest('put', path).send(body),
    patch: (path, body) => createRequest('patch', path).send(body),
    delete: (path) => createRequest('delete', path),
  };
}
