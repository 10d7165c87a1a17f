import { FirebaseError } from 'firebase/app';
import { signInWithCustomToken, type Auth } from 'firebase/auth';

import { addTimeout } from '@/lib/addTimeout';

import { REQUEST_TIMEOUT_MS } from '../backend';

function isAuthFailure(error: unknown): boolean {
  return error instanceof FirebaseError && /(permission-denied|unauthenticated)$/.test(error.code);
}

export type Authenticator = ReturnType<typeof createAuthenticator>;

/** Keeps `auth` signed in with the tokens of `getCustomToken`. */
export function createAuthenticator(auth: Auth, getCustomToken: () => Promise<string>) {
  let pendingSignIn: Promise<unknown> | null = null;

  /** Concurrent callers share one sign-in. Rejects with a RefusalError for a revoked device. */
  function renewSignIn(): Promise<unknown> {
    return (pendingSignIn ??= getCustomToken()
      .then((token) => addTimeout(signInWithCustomToken(auth, token), REQUEST_TIMEOUT_MS))
      .finally(() => {
        pendingSignIn = null;
      }));
  }

  async function ensureSignIn(): Promise<void> {
    if (!auth.currentUser) await renewSignIn();
  }

  /** Firestore refuses an expired sign-in and a revoked device alike; a new sign-in tells which. */
  async function sendRequest<Result>(request: () => Promise<Result>): Promise<Result> {
    await ensureSignIn();
    try {
      return await addTimeout(request(), REQUEST_TIMEOUT_MS);
    } catch (error) {
      if (!isAuthFailure(error)) throw error;
      await renewSignIn();
      return addTimeout(request(), REQUEST_TIMEOUT_MS);
    }
  }

  return { renewSignIn, ensureSignIn, sendRequest };
}
