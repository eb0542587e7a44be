import type { SignInReply, VerifySignInRequest } from '@cinque/core';

import type { ServiceContext } from '../../context';
import { findOrCreateAccount } from '../users/userService';
import { consumeEmailCode } from './emailCodes';
import { createSession } from './sessionService';

export async function verifySignIn(
  context: ServiceContext,
  input: VerifySignInRequest & { clientAddress: string },
): Promise<SignInReply> {
  await consumeEmailCode(context, { ...input, purpose: 'sign_in' });

  const account = await findOrCreateAccount(context, input);
  return { token: await createSession(context, account.id), account };
}
