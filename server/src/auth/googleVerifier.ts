import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';

import type { GoogleProof } from '@/features/sync/domain/protocol';

import { ApiError } from '../apiError';
import type { Config } from '../config';
import { sha256 } from './sha256';

interface Person {
  subject: string;
  email?: string;
}

export function googleVerifier(config: Config): (proof: GoogleProof) => Promise<Person> {
  const keys = createRemoteJWKSet(new URL(config.GOOGLE_KEYS_URL));
  const keyFor: JWTVerifyGetKey = (header, token) =>
    keys(header, token).catch((error: unknown) => {
      const tokensFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw tokensFault ? error : new ApiError(503, 'Google’s signing keys could not be fetched');
    });

  return async ({ idToken, secret }) => {
    if (config.GOOGLE_CLIENT_IDS.length === 0) {
      throw new ApiError(503, 'Sign-in is off until GOOGLE_CLIENT_IDS is set');
    }
    const { payload } = await jwtVerify(idToken, keyFor, {
      algorithms: ['RS256'],
      issuer: config.GOOGLE_ISSUERS,
      audience: config.GOOGLE_CLIENT_IDS,
      requiredClaims: ['exp'],
    }).catch((error: Error) => {
      if (error instanceof ApiError) throw error;
      throw new ApiError(401, `The ID token is not valid: ${error.message}`);
    });
    const { sub, nonce, email } = payload;
    if (!sub) throw new ApiError(401, 'The ID token names nobody');
    // Whoever catches a token on its way back to the app does not have the secret.
    if (nonce !== (secret && sha256(secret))) {
      throw new ApiError(401, 'The secret does not match the ID token’s nonce');
    }
    return { subject: sub, email: typeof email === 'string' ? email : undefined };
  };
}
