import supertest from 'supertest';
import { API_BASE_PATH } from '../../src/contract.js';

/** `get(path, query)`, `post(path, body)` and so on return supertest requests. */
export function createApiClient(origin, accessToken) {
  function createRequest(method, path) {
    const request = supertest(origin)[method](`${API_BASE_PATH}${path}`);
    return accessToken ? request.auth(accessToken, { type: 'bearer' }) : request;
  }

  const get = (path, query = {}) => createRequest('get', path).query(query);
  const read = async (path, query) => (await get(path, query).expect(200)).body;
  return {
    get,
    post: (path, body) => createRequest('post', path).send(body),
    put: (path, body) => createRequest('put', path).send(body),
    patch: (path, body) => createRequest('patch', path).send(body),
    delete: (path) => createRequest('delete', path),
    /** The body of a GET that must return 200. */
    read,

    /** The items of a list, in one array for each page. */
    async readPages(path, query) {
      const pages = [];
      let cursor;
      do {
        const page = await read(path, { ...query, cursor });
        pages.push(page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return pages;
    },
  };
}
