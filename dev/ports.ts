/** The loopback ports of `npm run dev` that a browser or a device connects to. */
export const DEV_PORTS = {
  app: 5173,
  inbox: 8025,
  files: 9000,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
};
