import { emailSchema } from '@cinque/core';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import * as z from 'zod';

import type { VerifiedIdentity } from './identityVerifier';

// Any other error of jose means that the key set could not be fetched or read.
const TOKEN_ERROR_CLASSES = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

const subjectClaimSchema = z.object({ sub: z.string().min(1) });
// Apple sends `email_verified` as a boolean or as a string.
const verifiedEmailClaimsSchema = z.object({ email: emailSchema, email_verified: z.literal([true, 'true']) });

interface IdTokenExpectations {
  keySetUrl: string;
  issuer: string[];
  audience: string[];
}

/** Returns a function that checks an OpenID Connect ID token's signature, issuer, audience and expiry. */
export function createIdTokenVerifier({
  keySetUrl,
  issuer,
  audience,
}: IdTokenExpectations): (idToken: string) => Promise<VerifiedIdentity | null> {
  const keySet = createRemoteJWKSet(new URL(keySetUrl));

  return async (idToken) => {
    try {
      const { payload } = await jwtVerify(idToken, keySet, {
        issuer,
        audience,
        algorithms: ['RS256'],
        requiredClaims: ['sub', 'exp'],
      });
      return {
        subject: subjectClaimSchema.parse(payload).sub,
        verifiedEmail: verifiedEmailClaimsSchema.safeParse(payload).data?.email ?? null,
      };
    } catch (error) {
      if (TOKEN_ERROR_CLASSES.some((errorClass) => error instanceof errorClass)) {
        return null;
      }
      throw error;
    }
  };
}
