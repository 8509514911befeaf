import type { Identity, VerifyIdToken } from '../src/auth/identity.js';
import { ApiError } from '../src/errors.js';

export function createTestIdentity(email: string): Identity {
  return { provider: 'dev', subject: email, email };
}

/** Accepts `dev:<email>` without any proof. */
export const verifyTestIdToken: VerifyIdToken = (idToken) => {
  const email = /^dev:(.+)$/.exec(idToken)?.[1];
  return email
    ? Promise.resolve(createTestIdentity(email))
    : Promise.reject(new ApiError('unauthorized', 'Invalid idToken: expected dev:<email>'));
};
