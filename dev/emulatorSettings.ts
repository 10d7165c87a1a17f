// This module has no imports, because the browser preview and the development build load it too.

/** The `demo-` prefix keeps the Firebase CLI and SDKs from reaching a real project. */
export const PROJECT_ID = 'demo-tillsight';
export const EMULATOR_HOST = '127.0.0.1';
export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 } as const;

/** Returns the base URL of the POS API, to which a path such as `/v1/records` is appended. */
export function getPosApiUrl(host = EMULATOR_HOST): string {
  return `http://${host}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/us-central1/handlePosRequest`;
}

/** Returns the environment variables that connect the Admin SDK to the emulators. */
export function getAdminEnvironment(host = EMULATOR_HOST): Record<string, string> {
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${host}:${EMULATOR_PORTS.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${EMULATOR_PORTS.auth}`,
    // Otherwise the SDK probes for Google Cloud's metadata server before its first request.
    METADATA_SERVER_DETECTION: 'none',
  };
}
