import * as z from 'zod';

import type { SocialProvider } from './socialSignIn';

/** What the app needs to know of a deployment, with or without a session. */
export interface ServiceInfo {
  supportEmail: string;
  /** The providers whose credentials this server can verify. */
  socialProviders: SocialProvider[];
}

export const legalDocumentNameSchema = z.enum(['privacy', 'terms']);
export type LegalDocumentName = z.infer<typeof legalDocumentNameSchema>;

export interface LegalSection {
  /** Equal in every language. The app chooses the section's icon by it. */
  topic: string;
  heading: string;
  paragraphs: string[];
}

export interface LegalDocument {
  title: string;
  summary: string;
  sections: LegalSection[];
}
