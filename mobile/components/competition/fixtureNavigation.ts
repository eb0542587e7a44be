import { router } from 'expo-router';

/** Passing `tournamentId` lets the screen open from the cache, also offline. */
export function openFixture(fixtureId: string, tournamentId: string): void {
  router.push(`/fixtures/${fixtureId}?tournamentId=${tournamentId}`);
}

export function returnToSchedule(tournamentId: string): void {
  router.dismissTo(`/tournaments/${tournamentId}?tab=schedule`);
}
