import type { ErrorCode } from '@cinque/core';

import { common, offline, tabs, dates, validation, commonErrors } from './common';
import { fixtureErrors } from './fixtures';
import { formatPlan, formatPlanErrors } from './formatPlan';
import { home } from './home';
import { invitations, invitationErrors } from './invitations';
import { invites, inviteErrors } from './invites';
import { matches, matchErrors } from './matches';
import { media, mediaErrors } from './media';
import { profile, profileErrors } from './profile';
import { settings } from './settings';
import { signIn, signInErrors } from './signIn';
import { sports, levels } from './sports';
import { teamErrors } from './teams';
import { tournamentErrors, registrationErrors, documentErrors } from './tournamentErrors';
import { venues, cities, searchArea, venueErrors } from './venues';

const errors = {
  ...commonErrors,
  ...fixtureErrors,
  ...formatPlanErrors,
  ...invitationErrors,
  ...inviteErrors,
  ...matchErrors,
  ...mediaErrors,
  ...profileErrors,
  ...signInErrors,
  ...teamErrors,
  ...tournamentErrors,
  ...registrationErrors,
  ...documentErrors,
  ...venueErrors,
} satisfies Record<ErrorCode | 'NETWORK_ERROR', string>;

export const italian = {
  common,
  offline,
  tabs,
  dates,
  validation,
  formatPlan,
  home,
  invitations,
  invites,
  matches,
  media,
  profile,
  settings,
  signIn,
  sports,
  levels,
  venues,
  cities,
  searchArea,
  errors,
};
