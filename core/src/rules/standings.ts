const POINTS_BY_OUTCOME = { won: 3, drawn: 1, lost: 0 } as const;
const FORM_LENGTH = 5;

export type MatchOutcome = keyof typeof POINTS_BY_OUTCOME;

export interface MatchResult {
  teamAId: string;
  teamBId: string;
  scoreA: number;
  scoreB: number;
  /** Counts as a loss for both teams. */
  isDoubleForfeit?: boolean;
}

/** The step that separates two teams with equal points, goal difference and goals for. */
export interface TieBreak {
  rule: 'head_to_head' | 'decision' | 'seed';
  /** The aggregate score between the two teams, if head-to-head compared only them. */
  score?: [number, number];
}

export interface StandingRow {
  teamId: string;
  played: number;
  won: number;
  drawn: number;
  lost: number;
  goalsFor: number;
  goalsAgainst: number;
  points: number;
  /** The latest outcomes, oldest first. */
  form: MatchOutcome[];
  /** Set if a tie-break ranks this row above the next one. */
  tieBreak?: TieBreak;
}

export interface StandingOptions {
  /** The organizer's orders of tied teams. The first that holds all teams of a tie applies. */
  tieDecisions?: string[][];
  /** These teams rank last, whatever their points. */
  withdrawnTeamIds?: string[];
}

/**
 * Returns the rows in rank order: points, goal difference, goals for, head-to-head, the organizer's
 * decision, seed. `teamIds` is in seed order. The order of `results` affects only `form`.
 */
export function computeStandings(
  teamIds: string[],
  results: MatchResult[],
  { tieDecisions = [], withdrawnTeamIds = [] }: StandingOptions = {},
): StandingRow[] {
  const rows = tallyResults(teamIds, results);
  const activeRows = rows.filter((row) => !withdrawnTeamIds.includes(row.teamId));
  const withdrawnRows = rows.filter((row) => withdrawnTeamIds.includes(row.teamId));
  return [
    ...splitByRecord(activeRows).flatMap((tiedRows) => breakTie(tiedRows, results, tieDecisions)),
    ...withdrawnRows.sort(compareRecords),
  ];
}

export function getGoalDifference(row: Pick<StandingRow, 'goalsFor' | 'goalsAgainst'>): number {
  return row.goalsFor - row.goalsAgainst;
}

export interface Tie extends TieBreak {
  /** In rank order. */
  teamIds: string[];
}

/** Returns each run of adjacent `rows` that one tie-break step ordered. */
export function listTies(rows: StandingRow[]): Tie[] {
  const ties: Tie[] = [];
  rows.forEach(({ teamId, tieBreak }, index) => {
    const nextRow = rows[index + 1];
    if (!tieBreak || !nextRow) {
      return;
    }
    const tie = ties.at(-1);
    if (tie?.rule === tieBreak.rule && tie.teamIds.at(-1) === teamId && !tie.score && !tieBreak.score) {
      tie.teamIds.push(nextRow.teamId);
    } else {
      ties.push({ ...tieBreak, teamIds: [teamId, nextRow.teamId] });
    }
  });
  return ties;
}

/** Returns one row per team, in the order of `teamIds`, from the results between those teams. */
function tallyResults(teamIds: string[], results: MatchResult[]): StandingRow[] {
  const rows = new Map(teamIds.map((teamId) => [teamId, createEmptyRow(teamId)]));
  for (const { teamAId, teamBId, scoreA, scoreB, isDoubleForfeit } of results) {
    const rowA = rows.get(teamAId);
    const rowB = rows.get(teamBId);
    if (rowA && rowB) {
      addResult(rowA, scoreA, scoreB, isDoubleForfeit ? 'lost' : getOutcome(scoreA, scoreB));
      addResult(rowB, scoreB, scoreA, isDoubleForfeit ? 'lost' : getOutcome(scoreB, scoreA));
    }
  }
  return [...rows.values()].map((row) => ({ ...row, form: row.form.slice(-FORM_LENGTH) }));
}

function createEmptyRow(teamId: string): StandingRow {
  return { teamId, played: 0, won: 0, drawn: 0, lost: 0, goalsFor: 0, goalsAgainst: 0, points: 0, form: [] };
}

function getOutcome(goalsFor: number, goalsAgainst: number): MatchOutcome {
  if (goalsFor === goalsAgainst) {
    return 'drawn';
  }
  return goalsFor > goalsAgainst ? 'won' : 'lost';
}

function addResult(row: StandingRow, goalsFor: number, goalsAgainst: number, outcome: MatchOutcome): void {
  row.played += 1;
  row[outcome] += 1;
  row.goalsFor += goalsFor;
  row.goalsAgainst += goalsAgainst;
  row.points += POINTS_BY_OUTCOME[outcome];
  row.form.push(outcome);
}

function compareRecords(first: StandingRow, second: StandingRow): number {
  return (
    second.points - first.points ||
    getGoalDifference(second) - getGoalDifference(first) ||
    second.goalsFor - first.goalsFor
  );
}

/** Splits `rows` into sets with equal records, best set first. Each set keeps the order of `rows`. */
function splitByRecord(rows: StandingRow[]): StandingRow[][] {
  const distinctRows = rows.filter((row) => row === rows.find((other) => compareRecords(row, other) === 0));
  return distinctRows
    .sort(compareRecords)
    .map((distinctRow) => rows.filter((row) => compareRecords(row, distinctRow) === 0));
}

/** Orders `tiedRows` by their mini-table, which is applied again to any smaller set that stays tied. */
function breakTie(tiedRows: StandingRow[], results: MatchResult[], tieDecisions: string[][]): StandingRow[] {
  if (tiedRows.length === 1) {
    return tiedRows;
  }
  const teamIds = tiedRows.map((row) => row.teamId);
  const miniTableSets = splitByRecord(tallyResults(teamIds, results));
  if (miniTableSets.length === 1) {
    return applyTieDecision(tiedRows, tieDecisions);
  }

  const orderedSets = miniTableSets.map((miniTableRows) => {
    const subset = tiedRows.filter((row) => miniTableRows.some(({ teamId }) => teamId === row.teamId));
    return breakTie(subset, results, tieDecisions);
  });
  const leader = miniTableSets[0]?.[0];
  return joinSets(
    orderedSets,
    leader && tiedRows.length === 2
      ? { rule: 'head_to_head', score: [leader.goalsFor, leader.goalsAgainst] }
      : { rule: 'head_to_head' },
  );
}

function applyTieDecision(tiedRows: StandingRow[], tieDecisions: string[][]): StandingRow[] {
  const decision = tieDecisions.find((teamIds) => tiedRows.every((row) => teamIds.includes(row.teamId)));
  const orderedRows = decision
    ? decision.flatMap((teamId) => tiedRows.filter((row) => row.teamId === teamId))
    : tiedRows;
  return joinSets(
    orderedRows.map((row) => [row]),
    { rule: decision ? 'decision' : 'seed' },
  );
}

/** Concatenates `sets`, and records `tieBreak` on the row before each boundary. */
function joinSets(sets: StandingRow[][], tieBreak: TieBreak): StandingRow[] {
  return sets.flatMap((rows) =>
    rows.map((row) => (row === rows.at(-1) && rows !== sets.at(-1) ? { ...row, tieBreak } : row)),
  );
}
