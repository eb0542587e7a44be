import type { TournamentTeam } from '@cinque/core';

export interface TeamGridRow {
  key: string;
  /** Set on the first row of a group. */
  headingGroupLabel: string | null;
  teams: TournamentTeam[];
}

/** Splits `teams` by group, and each group into rows of at most `columnCount`. */
export function listTeamGridRows(teams: TournamentTeam[], columnCount: number): TeamGridRow[] {
  // The first seeds open the groups in label order.
  const groupLabels = [...new Set(teams.map((team) => team.groupLabel))];
  return groupLabels.flatMap((groupLabel) => {
    const groupTeams = teams.filter((team) => team.groupLabel === groupLabel);
    return Array.from({ length: Math.ceil(groupTeams.length / columnCount) }, (_, rowIndex) => ({
      key: `${groupLabel}:${rowIndex}`,
      headingGroupLabel: rowIndex === 0 ? groupLabel : null,
      teams: groupTeams.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
    }));
  });
}
