import type { ErrorCode } from '@cinque/core';

import { accountDeletion, accountDeletionErrors } from './accountDeletion';
import { calendar } from './calendar';
import { chat, chatErrors } from './chat';
import { closing } from './closing';
import { common, offline, tabs, dates, validation, commonErrors } from './common';
import { crash } from './crash';
import { discover, filters } from './discover';
import { documents } from './documents';
import { draw } from './draw';
import { fixtures, knockoutRounds, bracket, teamProgress } from './fixtures';
import { formatPlan, formatPlanErrors } from './formatPlan';
import { galleries, galleryErrors } from './galleries';
import { home } from './home';
import { invitations, invitationErrors } from './invitations';
import { invites, inviteErrors } from './invites';
import { leaderboard } from './leaderboard';
import { legal, credits } from './legal';
import { matchForm, matchHost, matchConfirmations, matchSeries, matchCost, matchScore } from './matchHosting';
import { matches, matchList, matchPlayers, matchWaitlist, matchErrors } from './matches';
import { media, mediaErrors } from './media';
import { mvp, mvpErrors } from './mvp';
import { notifications } from './notifications';
import { overview } from './overview';
import { players, playerErrors } from './players';
import { profile, profileErrors } from './profile';
import { publicPage } from './publicPage';
import { ratings, ratingErrors } from './ratings';
import { registrations, namedTeams } from './registrations';
import { results, fixtureErrors } from './results';
import { safety, safetyErrors } from './safety';
import { scorers, scorerErrors } from './scorers';
import { settings } from './settings';
import { signIn, signInErrors } from './signIn';
import { socialSignIn, socialSignInErrors } from './socialSignIn';
import { sports, levels } from './sports';
import { standings } from './standings';
import { teams, teamRecord, teamRoles, teamColors, teamErrors } from './teams';
import { timetable, fixtureMoves, fixtureDelays, timetableErrors } from './timetable';
import { tournamentErrors, registrationErrors, documentErrors } from './tournamentErrors';
import {
  tournaments,
  tournamentTabs,
  tournamentPhases,
  tournamentFormats,
  tournamentForm,
  organizerConsole,
  organizers,
  rulebook,
} from './tournaments';
import { venues, cities, searchArea, venueErrors } from './venues';

const errors = {
  ...accountDeletionErrors,
  ...chatErrors,
  ...commonErrors,
  ...fixtureErrors,
  ...formatPlanErrors,
  ...galleryErrors,
  ...invitationErrors,
  ...inviteErrors,
  ...matchErrors,
  ...mediaErrors,
  ...mvpErrors,
  ...playerErrors,
  ...profileErrors,
  ...ratingErrors,
  ...safetyErrors,
  ...scorerErrors,
  ...signInErrors,
  ...socialSignInErrors,
  ...teamErrors,
  ...timetableErrors,
  ...tournamentErrors,
  ...registrationErrors,
  ...documentErrors,
  ...venueErrors,
} satisfies Record<ErrorCode | 'NETWORK_ERROR', string>;

export const english = {
  accountDeletion,
  calendar,
  chat,
  common,
  offline,
  tabs,
  dates,
  validation,
  crash,
  discover,
  filters,
  documents,
  draw,
  fixtures,
  knockoutRounds,
  bracket,
  teamProgress,
  results,
  formatPlan,
  galleries,
  home,
  invitations,
  invites,
  leaderboard,
  legal,
  credits,
  matchForm,
  matchHost,
  matchConfirmations,
  matchSeries,
  matchCost,
  matchScore,
  matches,
  matchList,
  matchPlayers,
  matchWaitlist,
  media,
  closing,
  mvp,
  notifications,
  overview,
  players,
  profile,
  publicPage,
  ratings,
  registrations,
  namedTeams,
  safety,
  scorers,
  settings,
  signIn,
  socialSignIn,
  sports,
  levels,
  standings,
  teams,
  teamRecord,
  teamRoles,
  teamColors,
  timetable,
  fixtureMoves,
  fixtureDelays,
  tournaments,
  tournamentTabs,
  tournamentPhases,
  tournamentFormats,
  tournamentForm,
  organizerConsole,
  organizers,
  rulebook,
  venues,
  cities,
  searchArea,
  errors,
};
