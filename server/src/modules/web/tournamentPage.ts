import { getGoalDifference, type GroupStandingRow, type Language, listGroupWinners } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { loadStandings } from '../competition/standingService';
import { getTournamentDetail, hasPublicPage } from '../tournaments/tournamentDetail';
import { EVENT_TEXTS, formatDateRange } from './eventTexts';
import {
  buildBracketRounds,
  buildScheduleRounds,
  getPageTitle,
  type PageSource,
  renderTeams,
} from './fixtureViews';
import {
  findCurrentRound,
  listBracketFixtures,
  listRoundSummaries,
  listScheduleFixtures,
  type RoundSummary,
  splitIntoPages,
} from './schedulePages';
import { TOURNAMENT_TEXTS } from './tournamentTexts';
import type { WebPage } from './webPage';

const GOAL_DIFFERENCE_FORMAT = new Intl.NumberFormat('en', { signDisplay: 'exceptZero', useGrouping: false });

interface TournamentPageRequest {
  tournamentId: string;
  /** Limits the schedule to this team's fixtures. */
  teamId: string | null;
  /** Selects the page of a long schedule that holds this round, instead of the current round. */
  round: number | null;
  language: Language;
}

interface StandingRowView {
  teamHtml: string | undefined;
  qualification: GroupStandingRow['qualification'];
  tieBreakNote: string | null;
  /** In the order of `columns` in the texts. */
  cells: (number | string)[];
}

/** Returns a value that changes whenever the page does. A tournament without a public page is reported as missing. */
export async function getPageVersion({ database }: ServiceContext, tournamentId: string): Promise<string> {
  const row = await database
    .selectFrom('tournaments')
    .leftJoin('competitions', 'competitions.tournamentId', 'tournaments.id')
    .select(['id', 'visibility', 'status', 'tournaments.version', 'competitions.version as scheduleVersion'])
    .where('id', '=', tournamentId)
    .executeTakeFirst();
  if (row === undefined || !hasPublicPage(row)) {
    throw new ApiError(
      404,
      'TOURNAMENT_NOT_FOUND',
      `tournament ${tournamentId} does not exist or is not public`,
    );
  }
  return `${row.version}.${row.scheduleVersion ?? 0}`;
}

export async function buildTournamentPage(
  context: ServiceContext,
  request: TournamentPageRequest,
): Promise<WebPage> {
  const { tournamentId, language } = request;
  // The version is read first, so a write between these reads makes the browser fetch the page again.
  const version = await getPageVersion(context, tournamentId);
  const tournament = await getTournamentDetail(context, tournamentId);
  const rounds = await listRoundSummaries(context.database, tournamentId);
  const bracketFixtures =
    tournament.format === 'groups' ? [] : await listBracketFixtures(context.database, tournamentId);
  const groups = tournament.areStandingsPublished ? (await loadStandings(context, tournamentId)).groups : [];

  const { name, sport, status, venue, teams } = tournament;
  const teamHtmlById = renderTeams(teams);
  const source = { tournament, bracketFixtures, teamHtmlById, language };
  const texts = TOURNAMENT_TEXTS[language];
  const fixtureCount = rounds.reduce((sum, round) => sum + round.fixtureCount, 0);
  const settledCount = rounds.reduce((sum, round) => sum + round.settledCount, 0);
  const groupWinners = status === 'finished' ? listGroupWinners(tournament.format, groups) : [];
  const facts = [
    `${formatDateRange(tournament, language)} · ${texts.formatTeamCount(teams.length)}`,
    `${venue.name}, ${venue.cityName}`,
  ];

  return {
    template: 'tournament',
    title: name,
    description: [EVENT_TEXTS[language].sports[sport], ...facts].join(' · '),
    isIndexable: true,
    stylesheets: ['tournament.css', 'fixtures.css', 'print.css'],
    script: 'tournament.js',
    values: {
      tournamentId,
      version,
      name,
      status,
      facts,
      texts,
      url: tournament.publicPageUrl,
      progress: fixtureCount > 0 ? texts.formatProgress(settledCount, fixtureCount) : '',
      isGroupStage: rounds.some(
        (round) => round.roundTeamCount === null && round.settledCount < round.fixtureCount,
      ),
      championHtml: teamHtmlById.get(tournament.championId),
      groupWinners: groupWinners.map(({ teamId }) => teamHtmlById.get(teamId)),
      teams: [...teamHtmlById.values()],
      groups: groups.map(({ label, rows }) => ({
        title: groups.length > 1 ? `${texts.group} ${label}` : texts.teams,
        rows: rows.map((row) => toStandingRowView(source, row)),
      })),
      qualifications: new Set(groups.flatMap(({ rows }) => rows.flatMap((row) => row.qualification ?? []))),
      bracketRounds: buildBracketRounds(source),
      ...(await buildScheduleValues(context, source, { ...request, rounds })),
    },
  };
}

/** Returns what `schedule.eta` reads. An unknown team selects all teams, and a round past the end the last page. */
async function buildScheduleValues(
  { database }: ServiceContext,
  source: PageSource,
  { tournamentId, rounds, language, ...filter }: TournamentPageRequest & { rounds: RoundSummary[] },
): Promise<object> {
  const teams = source.tournament.teams.filter(({ seed }) => seed !== null);
  const teamId = teams.find(({ id }) => id === filter.teamId)?.id;
  const round = filter.round ?? findCurrentRound(rounds);
  const pages = splitIntoPages(rounds);
  const page = pages.findLast(({ first }) => first.round <= round);
  const fixtures = page ? await listScheduleFixtures(database, { tournamentId, teamId, page }) : [];

  return {
    teamOptions: teams
      .map(({ id, name }) => ({ id, name, isSelected: id === teamId }))
      .sort((first, second) => first.name.localeCompare(second.name, language)),
    hasRoundFilter: pages.length > 1 && teamId === undefined,
    roundOptions: pages.map((option) => ({
      round: option.first.round,
      title: getPageTitle(option, language),
      isSelected: option === page,
    })),
    scheduleRounds: buildScheduleRounds(source, fixtures),
  };
}

function toStandingRowView({ teamHtmlById, language }: PageSource, row: GroupStandingRow): StandingRowView {
  const goalDifference = GOAL_DIFFERENCE_FORMAT.format(getGoalDifference(row)).replace('-', '−');
  return {
    teamHtml: teamHtmlById.get(row.teamId),
    qualification: row.qualification,
    tieBreakNote: row.tieBreak ? TOURNAMENT_TEXTS[language].tieBreaks[row.tieBreak.rule] : null,
    cells: [row.played, row.won, row.drawn, row.lost, goalDifference, row.points],
  };
}
