import type { FirebaseOptions } from 'firebase/app';

function requireVariable(name: string, value: string | undefined): string {
  if (value?.trim()) return value.trim();
  throw new Error(`${name} is not set. Copy .env.example to .env, fill it in, and build again.`);
}

/** Expo inlines a variable only where it is written as `process.env.EXPO_PUBLIC_NAME`. */
export function readFirebaseOptions(): FirebaseOptions {
  return {
    apiKey: requireVariable(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    ),
    projectId: requireVariable(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    ),
    appId: requireVariable('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
  };
}
