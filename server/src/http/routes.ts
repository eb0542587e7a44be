import type { Router } from 'express';

import type { ServiceContext } from '../context';
import { addAccountDataSessionRoutes } from '../modules/accountData/accountDataRoutes';
import { addAppLinkPublicRoutes } from '../modules/appLinks/appLinkRoutes';
import { addAuthPublicRoutes, addAuthSessionRoutes } from '../modules/auth/authRoutes';
import { addBlockRoutes } from '../modules/blocks/blockRoutes';
import { addCalendarRoutes, addCalendarPublicRoutes } from '../modules/calendar/calendarRoutes';
import { addChatRoutes } from '../modules/chat/chatRoutes';
import { addCitySessionRoutes } from '../modules/cities/cityRoutes';
import { addDrawRoutes, addFixtureRoutes, addStandingRoutes } from '../modules/competition/competitionRoutes';
import { addDiscoverRoutes } from '../modules/discover/discoverRoutes';
import { addDocumentRoutes } from '../modules/documents/documentRoutes';
import { addGalleryRoutes } from '../modules/galleries/galleryRoutes';
import { addHealthPublicRoutes } from '../modules/health/healthRoutes';
import { addHomeRoutes } from '../modules/home/homeRoutes';
import { addInvitationRoutes } from '../modules/invitations/invitationRoutes';
import { addInviteRoutes } from '../modules/invites/inviteRoutes';
import { addLeaderboardRoutes } from '../modules/leaderboard/leaderboardRoutes';
import { addMatchRoutes } from '../modules/matches/matchRoutes';
import { addParticipantRoutes } from '../modules/matches/participantRoutes';
import { addMediaSessionRoutes, addMediaPublicRoutes } from '../modules/media/mediaRoutes';
import { addMvpRoutes } from '../modules/mvp/mvpRoutes';
import { addNotificationRoutes } from '../modules/notifications/notificationRoutes';
import { addPlayerRoutes } from '../modules/players/playerRoutes';
import { addPushRoutes } from '../modules/push/pushRoutes';
import { addRatingRoutes } from '../modules/ratings/ratingRoutes';
import { addReportRoutes } from '../modules/safety/reportRoutes';
import { addScorerRoutes } from '../modules/scorers/scorerRoutes';
import { addServiceInfoPublicRoutes } from '../modules/serviceInfo/serviceInfoRoutes';
import { addTeamRoutes, addJoinRequestRoutes, addRosterRoutes } from '../modules/teams/teamRoutes';
import { addTimetableRoutes } from '../modules/timetables/timetableRoutes';
import {
  addRegistrationRoutes,
  addReplacementRegistrationRoutes,
} from '../modules/tournaments/registrationRoutes';
import { addTournamentRoutes, addOrganizerRoutes } from '../modules/tournaments/tournamentRoutes';
import { addUserSessionRoutes } from '../modules/users/userRoutes';
import { addVenueRoutes } from '../modules/venues/venueRoutes';
import { addAssetPublicRoutes } from '../modules/web/assetRoutes';
import { addDeletionPagePublicRoutes } from '../modules/web/deletionPageRoutes';
import { addInvitePreviewPublicRoutes } from '../modules/web/invitePreviewRoutes';
import { addPagePublicRoutes } from '../modules/web/pageRoutes';

type RouteRegistrar = (router: Router, context: ServiceContext) => void;

/** Routes that need no session. */
export const publicRouteRegistrars: RouteRegistrar[] = [
  addAppLinkPublicRoutes,
  addAuthPublicRoutes,
  addCalendarPublicRoutes,
  addHealthPublicRoutes,
  addMediaPublicRoutes,
  addServiceInfoPublicRoutes,
  addAssetPublicRoutes,
  addDeletionPagePublicRoutes,
  addInvitePreviewPublicRoutes,
  addPagePublicRoutes,
];

/** Routes that need a session, and work before Profile setup. */
export const sessionRouteRegistrars: RouteRegistrar[] = [
  addAccountDataSessionRoutes,
  addAuthSessionRoutes,
  addCitySessionRoutes,
  addMediaSessionRoutes,
  addUserSessionRoutes,
];

/** Routes that need a session and a profile. */
export const profileRouteRegistrars: RouteRegistrar[] = [
  addBlockRoutes,
  addCalendarRoutes,
  addChatRoutes,
  addDrawRoutes,
  addFixtureRoutes,
  addStandingRoutes,
  addDiscoverRoutes,
  addDocumentRoutes,
  addGalleryRoutes,
  addHomeRoutes,
  addInvitationRoutes,
  addInviteRoutes,
  addLeaderboardRoutes,
  addMatchRoutes,
  addParticipantRoutes,
  addMvpRoutes,
  addNotificationRoutes,
  addPlayerRoutes,
  addPushRoutes,
  addRatingRoutes,
  addReportRoutes,
  addScorerRoutes,
  addTeamRoutes,
  addJoinRequestRoutes,
  addRosterRoutes,
  addTimetableRoutes,
  addRegistrationRoutes,
  addReplacementRegistrationRoutes,
  addTournamentRoutes,
  addOrganizerRoutes,
  addVenueRoutes,
];
