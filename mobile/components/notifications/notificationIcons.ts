import type { NotificationType } from '@cinque/core';

import type { IconName } from '../ui/Icon';
import type { Tone } from '../ui/tones';

interface NotificationIcon {
  icon: IconName;
  tone: Tone;
}

/** The tone is `primary` where the user has something to do, and `warning` where a plan has changed. */
const NOTIFICATION_ICONS: Partial<Record<string, NotificationIcon>> = {
  match_invited: { icon: 'mail', tone: 'primary' },
  match_changed: { icon: 'calendar', tone: 'warning' },
  match_cancelled: { icon: 'close-circle', tone: 'danger' },
  match_removed: { icon: 'person-remove', tone: 'neutral' },
  match_player_left: { icon: 'exit', tone: 'warning' },
  match_host_assigned: { icon: 'key', tone: 'accent' },
  match_promoted: { icon: 'arrow-up-circle', tone: 'success' },
  match_answer_reminder: { icon: 'help-circle', tone: 'primary' },
  match_kick_off_reminder: { icon: 'alarm', tone: 'accent' },
  match_score_reminder: { icon: 'create', tone: 'primary' },
  match_finished: { icon: 'star', tone: 'primary' },
  match_series_ended: { icon: 'repeat', tone: 'neutral' },
  team_invited: { icon: 'shirt', tone: 'primary' },
  team_join_requested: { icon: 'person-add', tone: 'primary' },
  team_join_accepted: { icon: 'shirt', tone: 'success' },
  team_join_refused: { icon: 'shirt', tone: 'neutral' },
  team_removed: { icon: 'person-remove', tone: 'neutral' },
  team_captain_assigned: { icon: 'ribbon', tone: 'accent' },
  tournament_invited: { icon: 'trophy', tone: 'primary' },
  tournament_changed: { icon: 'calendar', tone: 'warning' },
  tournament_cancelled: { icon: 'close-circle', tone: 'danger' },
  organizer_assigned: { icon: 'key', tone: 'accent' },
  documents_requested: { icon: 'id-card', tone: 'primary' },
  registration_submitted: { icon: 'clipboard', tone: 'primary' },
  registration_approved: { icon: 'checkmark-circle', tone: 'success' },
  registration_refused: { icon: 'close-circle', tone: 'danger' },
  registration_withdrawn: { icon: 'exit', tone: 'warning' },
  fixtures_drawn: { icon: 'shuffle', tone: 'accent' },
  fixtures_scheduled: { icon: 'calendar', tone: 'accent' },
  fixtures_delayed: { icon: 'time', tone: 'warning' },
  fixture_paired: { icon: 'git-merge', tone: 'accent' },
  fixture_kick_off_reminder: { icon: 'alarm', tone: 'accent' },
  fixture_postponed: { icon: 'pause-circle', tone: 'warning' },
  fixture_moved: { icon: 'calendar', tone: 'warning' },
  result_entered: { icon: 'flag', tone: 'accent' },
  standings_published: { icon: 'podium', tone: 'accent' },
  mvp_voting_opened: { icon: 'medal', tone: 'primary' },
  mvp_decided: { icon: 'medal', tone: 'accent' },
  mvp_won: { icon: 'medal', tone: 'success' },
} satisfies Record<NotificationType, NotificationIcon>;

/** A newer server can send a `type` that this build lacks. */
export function getNotificationIcon(type: string): NotificationIcon {
  return NOTIFICATION_ICONS[type] ?? { icon: 'notifications', tone: 'neutral' };
}
