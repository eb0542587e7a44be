import {
  type Fixture,
  type FixtureSide,
  getInitials,
  getLoserId,
  type Language,
  SIDES,
  type TournamentDetail,
  type TournamentTeam,
} from '@cinque/core';

import { formatKickOff } from '../notifications/kickOffText';
import { EVENT_TEXTS } from './eventTexts';
import type { SchedulePage } from './schedulePages';
import { TOURNAMENT_TEXTS } from './tournamentTexts';
import { renderTemplate } from './webPage';

export interface PageSource {
  tournament: TournamentDetail;
  bracketFixtures: Fixture[];
  teamHtmlById: TeamHtmlById;
  language: Language;
}

/** All that a template receives of a team, so no player data can reach the page. */
interface TeamView {
  name: string;
  /** Null for a slot that no team fills yet. */
  crest: { initials: string; primaryColor: string; secondaryColor: string } | null;
}

/** Null, the id of an empty slot, has no entry. */
type TeamHtmlById = ReadonlyMap<string | null, string>;

interface SideView {
  teamHtml: string;
  /** Empty for an unplayed fixture, which prints as a blank box. */
  score: string;
  isLoser: boolean;
}

interface ScheduleRound {
  title: string;
  rows: { day: string | null; isNext: boolean; status: string; facts: string[]; sides: SideView[] }[];
}

interface BracketRound {
  title: string;
  cells: { caption: string; sides: SideView[] }[];
}

/** Renders each team once, because a league's schedule shows it in every round. */
export function renderTeams(teams: TournamentTeam[]): TeamHtmlById {
  return new Map(
    teams.map(({ id, name, primaryColor, secondaryColor }) => [
      id,
      renderTeam({ name, crest: { initials: getInitials(name), primaryColor, secondaryColor } }),
    ]),
  );
}

function renderTeam(team: TeamView): string {
  return renderTemplate('team', team);
}

export function buildScheduleRounds(source: PageSource, fixtures: Fixture[]): ScheduleRound[] {
  const { tournament, language } = source;
  const { pitch } = EVENT_TEXTS[language];
  const texts = TOURNAMENT_TEXTS[language];
  const kickOffs = formatKickOffs(source, fixtures);
  const hasSeveralGroups = new Set(tournament.teams.flatMap(({ groupLabel }) => groupLabel ?? [])).size > 1;

  const rowsByTitle = new Map<string, ScheduleRound['rows']>(
    fixtures.map((fixture) => [getFixtureHeading(fixture, language), []]),
  );
  const sortedFixtures = [...fixtures].sort(compareKickOffs);
  const pendingFixtures = sortedFixtures.filter(({ status }) => status === 'pending');
  const nextFixture = pendingFixtures.find(({ startsAt }) => startsAt !== null) ?? pendingFixtures[0];
  for (const fixture of sortedFixtures) {
    const { status, startsAt, pitchNumber, groupLabel } = fixture;
    const kickOff = kickOffs.get(startsAt);
    const isUpcoming = status === 'pending' && kickOff !== undefined;
    rowsByTitle.get(getFixtureHeading(fixture, language))?.push({
      day: kickOff?.day ?? null,
      isNext: fixture === nextFixture,
      status: isUpcoming ? kickOff.time : texts.fixtureStatuses[status],
      facts: [
        isUpcoming ? `${pitch} ${pitchNumber}` : null,
        hasSeveralGroups && groupLabel !== null ? `${texts.group} ${groupLabel}` : null,
        getKnockoutCode(fixture, language),
      ].filter((fact) => fact !== null),
      sides: SIDES.map((side) => toSideView(source, fixture, side)),
    });
  }
  return [...rowsByTitle].map(([title, rows]) => ({ title, rows }));
}

/** Formats each distinct `startsAt` once. Null has no entry. */
function formatKickOffs(
  { tournament, language }: PageSource,
  fixtures: Fixture[],
): Map<string | null, { day: string; time: string }> {
  const { timeZone } = tournament.venue;
  const { localeTag } = EVENT_TEXTS[language];
  const dayFormat = new Intl.DateTimeFormat(localeTag, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    timeZone,
  });
  const timeFormat = new Intl.DateTimeFormat(localeTag, { timeStyle: 'short', timeZone });
  const instants = new Set(fixtures.map(({ startsAt }) => startsAt).filter((startsAt) => startsAt !== null));
  return new Map(
    [...instants].map((instant) => [
      instant,
      { day: dayFormat.format(new Date(instant)), time: timeFormat.format(new Date(instant)) },
    ]),
  );
}

/** Returns one column per knockout round, with a cell for each position, first-round byes included. */
export function buildBracketRounds(source: PageSource): BracketRound[] {
  const { tournament, bracketFixtures, language } = source;
  const { fixtureStatuses } = TOURNAMENT_TEXTS[language];

  function findFixture(round: number, position: number): Fixture | undefined {
    return bracketFixtures.find((fixture) => fixture.round === round && fixture.bracketPosition === position);
  }

  function buildCell(round: number, position: number): BracketRound['cells'][number] {
    const fixture = findFixture(round, position);
    if (fixture === undefined) {
      const nextFixture = findFixture(round + 1, Math.ceil(position / 2));
      const side = nextFixture && toSideView(source, nextFixture, position % 2 === 1 ? 'A' : 'B');
      return { caption: fixtureStatuses.bye, sides: side ? [{ ...side, score: '–', isLoser: false }] : [] };
    }
    const { status, startsAt } = fixture;
    const state =
      status === 'pending' && startsAt
        ? formatKickOff(startsAt, tournament.venue.timeZone, language)
        : fixtureStatuses[status];
    return {
      caption: [getKnockoutCode(fixture, language), state].filter(Boolean).join(' · '),
      sides: SIDES.map((side) => toSideView(source, fixture, side)),
    };
  }

  const oneFixturePerRound = new Map(bracketFixtures.map((fixture) => [fixture.round, fixture])).values();
  return [...oneFixturePerRound].map((fixture) => ({
    title: getRoundTitle(fixture, language),
    cells: Array.from({ length: 2 ** countRoundsToFinal(fixture.roundTeamCount) }, (_, index) =>
      buildCell(fixture.round, index + 1),
    ),
  }));
}

function toSideView(source: PageSource, fixture: Fixture, side: FixtureSide): SideView {
  const teamId = fixture[`team${side}Id`];
  const penalties = fixture[`penalties${side}`];
  const score = `${fixture[`score${side}`] ?? '–'}${penalties === null ? '' : ` (${penalties})`}`;
  return {
    teamHtml:
      source.teamHtmlById.get(teamId) ??
      renderTeam({ name: describeSlot(source, fixture, side), crest: null }),
    score: fixture.status === 'pending' ? '' : score,
    isLoser: teamId !== null && teamId === getLoserId(fixture),
  };
}

/** Returns "Winner SF2", "Loser SF1" or "Qualifier 3". */
function describeSlot(
  { bracketFixtures, language }: PageSource,
  fixture: Fixture,
  side: FixtureSide,
): string {
  const texts = TOURNAMENT_TEXTS[language];
  const feeder = bracketFixtures.find(({ id }) => id === fixture[`feeder${side}Id`]);
  if (feeder === undefined) {
    return `${texts.qualifier} ${fixture[`seed${side}`]}`;
  }
  const outcome = fixture.stage === 'third_place' ? texts.loser : texts.winner;
  return `${outcome} ${getKnockoutCode(feeder, language)}`;
}

/** Returns the name, such as "SF2", by which later slots refer to `fixture`. Null if none does. */
function getKnockoutCode(fixture: Fixture, language: Language): string | null {
  const prefix = TOURNAMENT_TEXTS[language].knockoutCodes[countRoundsToFinal(fixture.roundTeamCount)];
  return prefix ? `${prefix}${fixture.bracketPosition}` : null;
}

/** Returns "Round 5 – Round 8", or "Round 29 – Final". */
export function getPageTitle({ first, last }: SchedulePage, language: Language): string {
  const rounds = first === last ? [first] : [first, last];
  return rounds.map((round) => getRoundTitle(round, language)).join(' – ');
}

function getFixtureHeading(fixture: Fixture, language: Language): string {
  return fixture.stage === 'third_place'
    ? TOURNAMENT_TEXTS[language].thirdPlace
    : getRoundTitle(fixture, language);
}

function getRoundTitle(
  { round, roundTeamCount }: Pick<Fixture, 'round' | 'roundTeamCount'>,
  language: Language,
): string {
  const texts = TOURNAMENT_TEXTS[language];
  const knockoutTitle =
    roundTeamCount === null ? undefined : texts.knockoutRounds[countRoundsToFinal(roundTeamCount)];
  return knockoutTitle ?? `${texts.round} ${round}`;
}

function countRoundsToFinal(roundTeamCount: number | null): number {
  return Math.log2(roundTeamCount ?? 2) - 1;
}

/** Fixtures without a date come first, so that they stand under no day's heading. */
function compareKickOffs(first: Fixture, second: Fixture): number {
  return (first.startsAt ?? '').localeCompare(second.startsAt ?? '');
}
