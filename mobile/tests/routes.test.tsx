import { screen, waitFor } from '@testing-library/react-native';

import { appRoutes } from './support/appRoutes';
import { loadDemoRecords } from './support/demoRecords';
import { renderApp } from './support/renderApp';

/** The path, with demo records in brackets; the user; and a text that shows once the data has loaded. */
const ROUTE_CASES: [string, string, string | RegExp][] = [
  ['/sign-in', 'signedOut', 'Send me a code'],
  ['/verify-code?email=anna@cinque.test', 'signedOut', /code to anna@cinque.test/],
  ['/privacy', 'signedOut', 'What we store'],
  ['/terms', 'signedOut', 'Fair play'],
  ['/profile-setup', 'newUser', 'Sports you play'],
  ['/+not-found', 'host', "There's nothing here"],
  ['/join/[inviteCode]', 'captain', 'Goalkeeper'],
  ['/invites/[inviteCode]', 'captain', 'Goalkeeper'],

  ['/', 'host', 'Next match'],
  ['/discover', 'host', 'Trofeo Savena'],
  ['/chats', 'host', 'The weekly five'],
  ['/leaderboard', 'host', 'Omar Diallo'],
  ['/profile', 'host', 'Recent form'],
  ['/notifications', 'host', /invited you/],
  ['/players/[captainId]', 'host', 'Trofeo delle Due Torri'],

  ['/matches', 'host', 'The weekly five'],
  ['/matches?tab=past', 'host', 'Won 6–4'],
  ['/matches/new', 'host', 'Kick-off'],
  ['/matches/[matchId]', 'host', 'Invite code'],
  ['/matches/[matchId]?tab=chat', 'host', 'Anyone driving from the station?'],
  ['/matches/[playedMatchId]', 'host', 'Finished'],
  ['/matches/[playedMatchId]?tab=gallery', 'host', 'Add photos'],
  ['/matches/[playedMatchId]/ratings', 'host', /left to rate/],

  ['/teams/new', 'host', 'Team name'],
  ['/teams/search', 'host', 'Looking for your team?'],
  ['/teams/[teamId]', 'captain', 'Goalkeeper'],
  ['/teams/[teamId]?tab=matches', 'captain', 'Coppa dei Portici'],
  ['/teams/[teamId]?tab=chat', 'captain', /Ankle is fine again/],

  ['/tournaments', 'organizer', 'Coppa dei Portici'],
  ['/tournaments/new', 'host', 'First day'],
  ['/tournaments/[cupId]', 'captain', 'Top scorers'],
  ['/tournaments/[cupId]?tab=teams', 'captain', 'My team'],
  ['/tournaments/[cupId]?tab=schedule', 'captain', 'FT'],
  ['/tournaments/[cupId]?tab=standings', 'captain', 'Real Pratello'],
  ['/tournaments/[cupId]?tab=bracket', 'captain', 'Winner SF1'],
  ['/tournaments/[cupId]?tab=chat', 'captain', /keeper gloves/],
  ['/tournaments/[cupId]?tab=gallery', 'captain', 'Add photos'],
  ['/tournaments/[votingId]?tab=mvp', 'captain', /Real Pratello/],
  ['/tournaments/[closedId]?tab=mvp', 'captain', 'Tournament MVP'],
  ['/tournaments/[closedId]/scorers', 'captain', 'Real Pratello'],
  ['/tournaments/[cupId]/rulebook', 'captain', 'Rulebook'],
  ['/tournaments/[openId]/register', 'captain', 'Omar Diallo'],
  ['/tournaments/[cupId]/console', 'organizer', /\d+ of \d+ played/],
  ['/tournaments/[cupId]/draw', 'organizer', 'Group A'],
  ['/tournaments/[cupId]/timetable', 'organizer', 'First kick-off'],
  ['/tournaments/[officialId]/console', 'organizer', 'Approve'],
  ['/tournaments/[officialId]/organizers', 'organizer', 'Sara Conti'],
  ['/tournaments/[officialId]/documents', 'organizer', 'Cirenaica FC'],
  ['/tournaments/[officialId]/documents/[captainId]', 'organizer', /^SPECIMEN/],
  ['/tournaments/[officialId]/teams/[registrationId]', 'organizer', 'Omar Diallo'],
  ['/fixtures/[fixtureId]', 'captain', 'Full time'],
  ['/fixtures/[fixtureId]/ratings', 'captain', /left to rate/],

  ['/settings', 'host', 'marco.rossi@cinque.test'],
  ['/settings/profile', 'host', 'Home city'],
  ['/settings/notifications', 'host', 'Tournament updates'],
  ['/settings/calendar', 'host', 'Add to my calendar'],
  ['/settings/blocked-users', 'host', "You haven't blocked anyone"],
  ['/settings/credits', 'host', 'GeoNames'],
  ['/settings/delete-account', 'organizer', 'Coppa dei Portici'],
  ['/settings/documents', 'captain', /^SPECIMEN/],
  ['/settings/documents/edit', 'captain', 'Change photo'],
  ['/settings/documents/views', 'captain', 'Sara Conti'],
];

/** Reduces a path, or the name of a route file, to a pattern such as `/teams/[]`. */
function getRoutePattern(path: string) {
  const pathname = path.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$|\?.*/g, '');
  return pathname.replace(/\[\w+\]/g, '[]') || '/';
}

let demoRecords;
beforeAll(async () => {
  demoRecords = await loadDemoRecords();
});

it('has a case for every route', () => {
  const routeFiles = appRoutes.keys().filter((name) => !name.endsWith('_layout.tsx'));

  expect(new Set(ROUTE_CASES.map(([path]) => getRoutePattern(path)))).toEqual(
    new Set(routeFiles.map(getRoutePattern)),
  );
});

it.each(ROUTE_CASES)('renders %s for the user %s', async (path, user, expectedText) => {
  await renderApp({
    session: demoRecords.sessions[user],
    path: path.replace(/\[(\w+)\]/g, (_match, name) => demoRecords.params[name]),
  });

  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
});
