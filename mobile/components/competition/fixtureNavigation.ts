import { router } from 'expo-router';

import { getRegistrationHref } from '../../hooks/tournaments/useRegistrations';

/** Passing `tournamentId` lets the screen open from the cache, also offline. */
export function openFixture(fixtureId: string, tournamentId: string): void {
  router.push(`/fixtures/${fixtureId}?tournamentId=${tournamentId}`);
}

export function openTournamentTeam(registrationId: string, tournamentId: string): void {
  router.push(getRegistrationHref({ tournamentId, registrationId }));
}

export function returnToSchedule(tournamentId: string): void {
  router.dismissTo(`/tournaments/${tournamentId}?tab=schedule`);
}
