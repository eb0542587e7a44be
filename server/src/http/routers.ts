import type { Router } from 'express';

import type { ServiceContext } from '../context';
import { createAccountDataSessionRouter } from '../modules/accountData/accountDataRoutes';
import { createAppLinkPublicRouter } from '../modules/appLinks/appLinkRoutes';
import { createAuthPublicRouter, createAuthSessionRouter } from '../modules/auth/authRoutes';
import { createBlockRouter } from '../modules/blocks/blockRoutes';
import { createCalendarRouter, createCalendarPublicRouter } from '../modules/calendar/calendarRoutes';
import { createChatRouter } from '../modules/chat/chatRoutes';
import { createCitySessionRouter } from '../modules/cities/cityRoutes';
import {
  createDrawRouter,
  createFixtureRouter,
  createStandingRouter,
} from '../modules/competition/competitionRoutes';
import { createDiscoverRouter } from '../modules/discover/discoverRoutes';
import { createDocumentRouter } from '../modules/documents/documentRoutes';
import { createGalleryRouter } from '../modules/galleries/galleryRoutes';
import { createHealthPublicRouter } from '../modules/health/healthRoutes';
import { createHomeRouter } from '../modules/home/homeRoutes';
import { createInvitationRouter } from '../modules/invitations/invitationRoutes';
import { createInviteRouter } from '../modules/invites/inviteRoutes';
import { createLeaderboardRouter } from '../modules/leaderboard/leaderboardRoutes';
import { createMatchRouter } from '../modules/matches/matchRoutes';
import { createParticipantRouter } from '../modules/matches/participantRoutes';
import { createMediaSessionRouter, createMediaPublicRouter } from '../modules/media/mediaRoutes';
import { createMvpRouter } from '../modules/mvp/mvpRoutes';
import { createNotificationRouter } from '../modules/notifications/notificationRoutes';
import { createPlayerRouter } from '../modules/players/playerRoutes';
import { createPushRouter } from '../modules/push/pushRoutes';
import { createRatingRouter } from '../modules/ratings/ratingRoutes';
import { createReportRouter } from '../modules/safety/reportRoutes';
import { createScorerRouter } from '../modules/scorers/scorerRoutes';
import { createServiceInfoPublicRouter } from '../modules/serviceInfo/serviceInfoRoutes';
import { createTeamRouter, createJoinRequestRouter, createRosterRouter } from '../modules/teams/teamRoutes';
import { createTimetableRouter } from '../modules/timetables/timetableRoutes';
import {
  createRegistrationRouter,
  createReplacementRegistrationRouter,
} from '../modules/tournaments/registrationRoutes';
import { createTournamentRouter, createOrganizerRouter } from '../modules/tournaments/tournamentRoutes';
import { createUserSessionRouter } from '../modules/users/userRoutes';
import { createVenueRouter } from '../modules/venues/venueRoutes';
import { createAssetPublicRouter } from '../modules/web/assetRoutes';
import { createDeletionPagePublicRouter } from '../modules/web/deletionPageRoutes';
import { createInvitePreviewPublicRouter } from '../modules/web/invitePreviewRoutes';
import { createPagePublicRouter } from '../modules/web/pageRoutes';

type RouterFactory = (context: ServiceContext) => Router;

/** Routes that need no session. */
export const publicRouterFactories: RouterFactory[] = [
  createAppLinkPublicRouter,
  createAuthPublicRouter,
  createCalendarPublicRouter,
  createHealthPublicRouter,
  createMediaPublicRouter,
  createServiceInfoPublicRouter,
  createAssetPublicRouter,
  createDeletionPagePublicRouter,
  createInvitePreviewPublicRouter,
  createPagePublicRouter,
];

/** Routes that need a session, and work before Profile setup. */
export const sessionRouterFactories: RouterFactory[] = [
  createAccountDataSessionRouter,
  createAuthSessionRouter,
  createCitySessionRouter,
  createMediaSessionRouter,
  createUserSessionRouter,
];

/** Routes that need a session and a profile. */
export const profileRouterFactories: RouterFactory[] = [
  createBlockRouter,
  createCalendarRouter,
  createChatRouter,
  createDrawRouter,
  createFixtureRouter,
  createStandingRouter,
  createDiscoverRouter,
  createDocumentRouter,
  createGalleryRouter,
  createHomeRouter,
  createInvitationRouter,
  createInviteRouter,
  createLeaderboardRouter,
  createMatchRouter,
  createParticipantRouter,
  createMvpRouter,
  createNotificationRouter,
  createPlayerRouter,
  createPushRouter,
  createRatingRouter,
  createReportRouter,
  createScorerRouter,
  createTeamRouter,
  createJoinRequestRouter,
  createRosterRouter,
  createTimetableRouter,
  createRegistrationRouter,
  createReplacementRegistrationRouter,
  createTournamentRouter,
  createOrganizerRouter,
  createVenueRouter,
];
