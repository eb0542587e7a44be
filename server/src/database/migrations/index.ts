import type { Migration } from 'kysely';

import * as infrastructure from './0010_infrastructure';
import * as cities from './0020_cities';
import * as users from './0030_users';
import * as auth from './0040_auth';
import * as idempotency from './0045_idempotency';
import * as media from './0050_media';
import * as venues from './0060_venues';
import * as invites from './0070_invites';
import * as matches from './0080_matches';
import * as teams from './0090_teams';
import * as tournaments from './0100_tournaments';
import * as documents from './0110_documents';
import * as fixtures from './0120_fixtures';
import * as timetables from './0125_timetables';
import * as mvp from './0130_mvp';
import * as scorers from './0133_scorers';
import * as calendar from './0136_calendar';
import * as chat from './0140_chat';
import * as galleries from './0150_galleries';
import * as safety from './0160_safety';
import * as notifications from './0170_notifications';
import * as invitations from './0180_invitations';
import * as reminders from './0185_reminders';
import * as ratings from './0190_ratings';
import * as social from './0200_social';
import * as coveringIndexes from './0210_coveringIndexes';
import * as reputationCounts from './0220_reputationCounts';
import * as notificationIndexes from './0230_notificationIndexes';
import * as unreadIndex from './0240_unreadIndex';

/** Imported statically so that the compiled server contains them. They run in key order. */
export const migrations: Record<string, Migration> = {
  '0010_infrastructure': infrastructure,
  '0020_cities': cities,
  '0030_users': users,
  '0040_auth': auth,
  '0045_idempotency': idempotency,
  '0050_media': media,
  '0060_venues': venues,
  '0070_invites': invites,
  '0080_matches': matches,
  '0090_teams': teams,
  '0100_tournaments': tournaments,
  '0110_documents': documents,
  '0120_fixtures': fixtures,
  '0125_timetables': timetables,
  '0130_mvp': mvp,
  '0133_scorers': scorers,
  '0136_calendar': calendar,
  '0140_chat': chat,
  '0150_galleries': galleries,
  '0160_safety': safety,
  '0170_notifications': notifications,
  '0180_invitations': invitations,
  '0185_reminders': reminders,
  '0190_ratings': ratings,
  '0200_social': social,
  '0210_coveringIndexes': coveringIndexes,
  '0220_reputationCounts': reputationCounts,
  '0230_notificationIndexes': notificationIndexes,
  '0240_unreadIndex': unreadIndex,
};
