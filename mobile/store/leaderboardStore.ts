import { type City, DEFAULT_LEADERBOARD_RADIUS_KM, type Sport } from '@cinque/core';
import { create } from 'zustand';

export interface LeaderboardFilters {
  sport: Sport | null;
  /** The centre of the area. Null ranks the players of every area. */
  city: City | null;
  radiusKm: number;
}

export const useLeaderboardStore = create<LeaderboardFilters>()(() => ({
  sport: null,
  city: null,
  radiusKm: DEFAULT_LEADERBOARD_RADIUS_KM,
}));

export function resetLeaderboardFilters(): void {
  useLeaderboardStore.setState(useLeaderboardStore.getInitialState());
}
