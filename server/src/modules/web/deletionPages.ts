import { emailSchema, type Language, signInCodeSchema } from '@cinque/core';
import * as z from 'zod';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { deleteAccountByCode } from '../accountData/deleteAccountByCode';
import { sendEmailCode } from '../auth/emailCodes';
import { DELETION_TEXTS } from './deletionTexts';
import type { WebPage } from './webPage';

// The field that the user types is parsed separately, so that an invalid value can be shown again.
const emailFormSchema = z.object({ email: z.string() });
const codeFormSchema = z.object({
  email: emailSchema,
  code: z.string(),
  shouldCancelTournaments: z.stringbool().default(false),
});

interface FormSubmission {
  body: unknown;
  clientAddress: string;
  language: Language;
}

interface FormState {
  template: 'deletion-email' | 'deletion-code' | 'deletion-blocked';
  language: Language;
  email: string;
  code?: string;
  status?: number;
  errorText?: string;
  tournamentNames?: unknown;
}

export function buildDeletionStartPage(language: Language): WebPage {
  return { ...buildFormPage({ template: 'deletion-email', language, email: '' }), isIndexable: true };
}

/** Mails a code to any valid address, so the reply does not depend on whether it has an account. */
export async function submitDeletionEmail(
  context: ServiceContext,
  { body, clientAddress, language }: FormSubmission,
): Promise<WebPage> {
  const form: FormState = { ...emailFormSchema.parse(body), template: 'deletion-email', language };
  const email = emailSchema.safeParse(form.email).data;
  if (email === undefined) {
    return buildFormPage({ ...form, status: 400, errorText: DELETION_TEXTS[language].invalidEmail });
  }

  try {
    await sendEmailCode(context, { email, purpose: 'account_deletion', language, clientAddress });
  } catch (error) {
    return buildRefusalPage(form, error);
  }
  return buildFormPage({ template: 'deletion-code', language, email, code: '' });
}

export async function submitDeletionCode(
  context: ServiceContext,
  { body, clientAddress, language }: FormSubmission,
): Promise<WebPage> {
  const texts = DELETION_TEXTS[language];
  const fields = codeFormSchema.parse(body);
  const form: FormState = { ...fields, template: 'deletion-code', language };
  const code = signInCodeSchema.safeParse(fields.code).data;
  if (code === undefined) {
    return buildFormPage({ ...form, status: 400, errorText: texts.invalidCode });
  }

  try {
    await deleteAccountByCode(context, { ...fields, code, clientAddress });
  } catch (error) {
    return buildRefusalPage(form, error);
  }
  const message = { title: texts.doneTitle, description: texts.formatDone(fields.email) };
  return { template: 'message', ...message, values: message };
}

/** Shows a refusal that the user can act on in the form. Any other error is rethrown for the error page. */
function buildRefusalPage(form: FormState, error: unknown): WebPage {
  if (!(error instanceof ApiError)) {
    throw error;
  }
  const { code, status, details } = error;
  if (code === 'SOLE_ORGANIZER') {
    return buildFormPage({
      ...form,
      template: 'deletion-blocked',
      status,
      tournamentNames: details.tournamentNames,
    });
  }
  const errorText = DELETION_TEXTS[form.language].refusals[code];
  if (errorText === undefined) {
    throw error;
  }
  return buildFormPage({ ...form, status, errorText });
}

function buildFormPage({ template, language, status, ...values }: FormState): WebPage {
  const texts = DELETION_TEXTS[language];
  return {
    template,
    status,
    title: texts.title,
    description: texts.description,
    stylesheets: ['form.css'],
    values: { ...values, texts },
  };
}
