import type { Account, SignInReply, SocialSignInRequest } from '@cinque/core';

import type { VerifiedIdentity } from '../../adapters/identityVerifier';
import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { logError } from '../../logger';
import { findOrCreateAccount, getAccount } from '../users/userService';
import { AUTH_REQUESTS_PER_ADDRESS } from './emailCodes';
import { createSession } from './sessionService';
import { findIdentityUserId, saveSocialIdentity } from './socialIdentities';

export async function signInWithProvider(
  context: ServiceContext,
  input: SocialSignInRequest & { clientAddress: string },
): Promise<SignInReply> {
  await context.rateLimiter.countAction(AUTH_REQUESTS_PER_ADDRESS, input.clientAddress);
  const identity = await verifyCredential(context, input);

  const account = await resolveAccount(context, input, identity);
  await saveSocialIdentity(context, { ...identity, provider: input.provider, userId: account.id });
  return { token: await createSession(context, account.id), account };
}

async function verifyCredential(
  { identityVerifier, logger }: ServiceContext,
  credential: SocialSignInRequest,
): Promise<VerifiedIdentity> {
  const { provider } = credential;
  const identityProvider = identityVerifier[provider];
  if (identityProvider === undefined) {
    throw new ApiError(400, 'SOCIAL_PROVIDER_NOT_CONFIGURED', `provider ${provider} is not configured`);
  }

  const identity = await identityProvider.verifyCredential(credential).catch((error: unknown) => {
    logError(logger, `${provider} credential verification failed`, error);
    throw new ApiError(503, 'SOCIAL_PROVIDER_UNAVAILABLE', `provider ${provider} is unavailable`);
  });
  if (identity === null) {
    throw new ApiError(400, 'SOCIAL_CREDENTIAL_INVALID', `${provider} credential is invalid or expired`);
  }
  return identity;
}

/** A known identity keeps its account, whatever its email is now. A new one needs a verified email. */
async function resolveAccount(
  context: ServiceContext,
  { provider, language }: SocialSignInRequest,
  { subject, verifiedEmail }: VerifiedIdentity,
): Promise<Account> {
  const userId = await findIdentityUserId(context.database, { provider, subject });
  if (userId !== undefined) {
    return getAccount(context, userId);
  }
  if (verifiedEmail === null) {
    throw new ApiError(403, 'SOCIAL_EMAIL_UNVERIFIED', `new ${provider} identity has no verified email`);
  }
  return findOrCreateAccount(context, { email: verifiedEmail, language });
}
