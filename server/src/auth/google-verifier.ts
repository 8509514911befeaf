import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { ApiError } from '../errors.js';
import type { VerifyIdToken } from './identity.js';

const GOOGLE_KEY_SET_URL = new URL('https://www.googleapis.com/oauth2/v3/certs');
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const CLOCK_TOLERANCE_SECONDS = 300;

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: z.string().min(1),
  email_verified: z.literal(true),
});

export function createGoogleVerifier(
  clientIds: string[],
  keySet: JWTVerifyGetKey = createRemoteJWKSet(GOOGLE_KEY_SET_URL),
): VerifyIdToken {
  const getKey: JWTVerifyGetKey = async (header, token) => {
    try {
      return await keySet(header, token);
    } catch (error) {
      if (isKeyMismatch(error)) throw error;
      throw new ApiError('unavailable', "Google's signing keys could not be fetched", error);
    }
  };

  return async (idToken) => {
    const claims = claimsSchema.safeParse(await verifyJwt(idToken, getKey, clientIds));
    if (!claims.success) {
      throw new ApiError('unauthorized', 'Invalid idToken: no subject or no verified email');
    }
    return { provider: 'google', subject: claims.data.sub, email: claims.data.email };
  };
}

async function verifyJwt(
  idToken: string,
  getKey: JWTVerifyGetKey,
  clientIds: string[],
): Promise<JWTPayload> {
  try {
    const { payload } = await jwtVerify(idToken, getKey, {
      algorithms: ['RS256'],
      issuer: GOOGLE_ISSUERS,
      audience: clientIds,
      requiredClaims: ['exp'],
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      throw new ApiError('unauthorized', `Invalid idToken: ${error.message}`);
    }
    throw error;
  }
}

/** True when the key set was loaded but the token's header identifies none of its keys. */
function isKeyMismatch(error: unknown): boolean {
  return (
    error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys
  );
}
