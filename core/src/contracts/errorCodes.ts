import type { AccountDataErrorCode } from './accountData';
import type { AuthErrorCode } from './auth';
import type { ChatErrorCode } from './chat';
import type { CityErrorCode } from './cities';
import type { CommonErrorCode } from './common';
import type { DocumentErrorCode } from './documents';
import type { FormatPlanErrorCode, FixtureErrorCode } from './fixtures';
import type { GalleryErrorCode } from './galleries';
import type { InvitationErrorCode } from './invitations';
import type { InviteErrorCode } from './invites';
import type { MatchErrorCode } from './matches';
import type { MediaErrorCode } from './media';
import type { MvpErrorCode } from './mvp';
import type { PlayerErrorCode } from './players';
import type { RatingErrorCode } from './ratings';
import type { RegistrationErrorCode } from './registrations';
import type { SafetyErrorCode } from './safety';
import type { ScorerErrorCode } from './scorers';
import type { SocialSignInErrorCode } from './socialSignIn';
import type { StandingErrorCode } from './standings';
import type { TeamErrorCode } from './teams';
import type { TimetableErrorCode } from './timetables';
import type { TournamentErrorCode } from './tournaments';
import type { UserErrorCode } from './users';
import type { VenueErrorCode } from './venues';

export type ErrorCode =
  | AccountDataErrorCode
  | AuthErrorCode
  | ChatErrorCode
  | CityErrorCode
  | CommonErrorCode
  | DocumentErrorCode
  | FormatPlanErrorCode
  | FixtureErrorCode
  | GalleryErrorCode
  | InvitationErrorCode
  | InviteErrorCode
  | MatchErrorCode
  | MediaErrorCode
  | MvpErrorCode
  | PlayerErrorCode
  | RatingErrorCode
  | RegistrationErrorCode
  | SafetyErrorCode
  | ScorerErrorCode
  | SocialSignInErrorCode
  | StandingErrorCode
  | TeamErrorCode
  | TimetableErrorCode
  | TournamentErrorCode
  | UserErrorCode
  | VenueErrorCode;
