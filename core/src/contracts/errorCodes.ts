import type { AuthErrorCode } from './auth';
import type { CommonErrorCode } from './common';
import type { InviteErrorCode } from './invites';
import type { MatchErrorCode } from './matches';
import type { TeamErrorCode } from './teams';
import type { UserErrorCode } from './users';
import type { VenueErrorCode } from './venues';

export type ErrorCode =
  | AuthErrorCode
  | CommonErrorCode
  | InviteErrorCode
  | MatchErrorCode
  | TeamErrorCode
  | UserErrorCode
  | VenueErrorCode;
