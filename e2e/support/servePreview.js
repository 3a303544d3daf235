const { once } = require('node:events');
const { existsSync } = require('node:fs');
const { createServer } = require('node:http');
const path = require('node:path');
const serveHandler = require('serve-handler');

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../dev/dist-web');

/** Serves the exported preview on a free port. Every route answers with the app's one page. */
async function servePreview() {
  if (!existsSync(PREVIEW_DIRECTORY)) {
    throw new Error(`${PREVIEW_DIRECTORY} does not exist. Run "npm run export:preview".`);
  }

  const options = {
    public: PREVIEW_DIRECTORY,
    rewrites: [{ source: '**', destination: '/index.html' }],
  };
  const server = createServer((request, response) => serveHandler(request, response, options));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => {
      server.close();
      server.closeAllConnections();
    },
  };
}

module.exports = { servePreview };
