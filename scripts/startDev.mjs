// Runs the server's dev entry and Expo together. When either one stops, so does the other.
import { existsSync } from 'node:fs';
import concurrently from 'concurrently';

if (!existsSync('server/node_modules')) {
  console.error('The server\'s packages are not installed. Run "npm ci --prefix server".');
  process.exit(1);
}

// Listening on every interface lets a phone on the same network reach the server.
const { HOST = '0.0.0.0', PORT = '4000' } = process.env;

const { result } = concurrently(
  [
    { command: 'node dev/index.js', cwd: 'server', env: { HOST, PORT } },
    {
      command: 'expo start dev',
      // dev/package.json lists no dependencies, so Expo's online check of them has nothing to do.
      env: { EXPO_PUBLIC_DEV_API_PORT: PORT, EXPO_NO_DEPENDENCY_VALIDATION: '1' },
    },
  ],
  // Expo shows its QR code and takes key commands only when it has the terminal itself.
  { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' },
);

await result.catch(() => {
  process.exitCode = 1;
});
