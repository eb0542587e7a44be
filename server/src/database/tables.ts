import type { AuthTables } from '../modules/auth/authTables';
import type { BlockTables } from '../modules/blocks/blockTables';
import type { CalendarTables } from '../modules/calendar/calendarTables';
import type { ChatTables } from '../modules/chat/chatTables';
import type { CityTables } from '../modules/cities/cityTables';
import type { CompetitionTables } from '../modules/competition/competitionTables';
import type { DocumentTables } from '../modules/documents/documentTables';
import type { GalleryTables } from '../modules/galleries/galleryTables';
import type { IdempotencyTables } from '../modules/idempotency/idempotencyTables';
import type { InvitationTables } from '../modules/invitations/invitationTables';
import type { InviteTables } from '../modules/invites/inviteTables';
import type { LeaderboardTables } from '../modules/leaderboard/leaderboardTables';
import type { MatchTables } from '../modules/matches/matchTables';
import type { MediaTables } from '../modules/media/mediaTables';
import type { MvpTables } from '../modules/mvp/mvpTables';
import type { NotificationTables } from '../modules/notifications/notificationTables';
import type { PushTables } from '../modules/push/pushTables';
import type { RatingTables } from '../modules/ratings/ratingTables';
import type { ReminderTables } from '../modules/reminders/reminderTables';
import type { SafetyTables } from '../modules/safety/safetyTables';
import type { ScorerTables } from '../modules/scorers/scorerTables';
import type { TeamTables } from '../modules/teams/teamTables';
import type { TimetableTables } from '../modules/timetables/timetableTables';
import type { TournamentTables } from '../modules/tournaments/tournamentTables';
import type { UserTables } from '../modules/users/userTables';
import type { VenueTables } from '../modules/venues/venueTables';

export interface DatabaseTables
  extends
    AuthTables,
    BlockTables,
    CalendarTables,
    ChatTables,
    CityTables,
    CompetitionTables,
    DocumentTables,
    GalleryTables,
    IdempotencyTables,
    InvitationTables,
    InviteTables,
    LeaderboardTables,
    MatchTables,
    MediaTables,
    MvpTables,
    NotificationTables,
    PushTables,
    RatingTables,
    ReminderTables,
    SafetyTables,
    ScorerTables,
    TeamTables,
    TimetableTables,
    TournamentTables,
    UserTables,
    VenueTables {}
