import type { ServiceContext } from '../../context';
import { deleteEmailCode } from '../auth/emailCodeQueries';
import { verifyEmailCode } from '../auth/emailCodes';
import { deleteAccount } from './deleteAccount';

interface DeletionConfirmation {
  email: string;
  code: string;
  clientAddress: string;
  shouldCancelTournaments: boolean;
}

/** Deletes the account of `email`, if there is one. After a SOLE_ORGANIZER refusal the code stays usable. */
export async function deleteAccountByCode(
  context: ServiceContext,
  input: DeletionConfirmation,
): Promise<void> {
  const { email, shouldCancelTournaments } = input;
  const codeRow = await verifyEmailCode(context, { ...input, purpose: 'account_deletion' });

  const user = await context.database
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  if (user !== undefined) {
    await deleteAccount(context, { userId: user.id, shouldCancelTournaments });
  }
  await deleteEmailCode(context.database, codeRow);
}
