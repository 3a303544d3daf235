const { once } = require('node:events');
const http = require('node:http');
const net = require('node:net');
const { pipeline } = require('node:stream');

const chunk = require('lodash/chunk');

const HOST = '127.0.0.1';
const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-methods': '*',
  'access-control-allow-headers': 'authorization, content-type, idempotency-key',
};

function forwardRequest(request, response, port) {
  const { method, url, headers } = request;
  const upstream = http.request({ host: HOST, port, method, path: url, headers }, (reply) => {
    response.writeHead(reply.statusCode, { ...reply.headers, ...CORS_HEADERS });
    pipeline(reply, response, () => {});
  });
  upstream.on('error', () => response.destroy());
  request.pipe(upstream);
}

function forwardUpgrade({ url, rawHeaders }, socket, port) {
  const headerLines = chunk(rawHeaders, 2).map((header) => header.join(': '));
  const upstream = net.connect(port, HOST);
  upstream.write([`GET ${url} HTTP/1.1`, ...headerLines, '', ''].join('\r\n'));
  pipeline(socket, upstream, socket, () => socket.destroy());
}

/**
 * Gives the production entry what browser tests need from the dev entry: CORS headers for the
 * preview's origin, and the `/dev/mail` route over `inbox`.
 */
async function startReverseProxy({ getTargetPort, inbox }) {
  const proxy = http.createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, `http://${HOST}`);
    if (request.method === 'OPTIONS') {
      response.writeHead(204, CORS_HEADERS).end();
    } else if (pathname === '/dev/mail') {
      response.end(JSON.stringify(await inbox.listMail(searchParams.get('to'))));
    } else {
      forwardRequest(request, response, getTargetPort());
    }
  });
  proxy.on('upgrade', (request, socket) => forwardUpgrade(request, socket, getTargetPort()));
  await once(proxy.listen(0, HOST), 'listening');

  return {
    url: `http://${HOST}:${proxy.address().port}`,
    blockWebSockets: () =>
      proxy.removeAllListeners('upgrade').on('upgrade', (request, socket) => socket.destroy()),
    stop: () => proxy.close().closeAllConnections(),
  };
}

module.exports = { startReverseProxy };
