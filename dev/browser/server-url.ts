// `npm run dev` names the server. The browser tests serve the app from it.
export const SERVER_URL: string =
  process.env.EXPO_PUBLIC_SERVER_URL ?? location.origin;
