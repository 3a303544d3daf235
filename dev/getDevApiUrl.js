/** The dev server runs on the same computer as Expo. `npm run dev` sets its port. */
export function getDevApiUrl(hostname) {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;
}
