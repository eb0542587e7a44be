import type { TournamentDetail } from '@cinque/core';
import type { ComponentType } from 'react';

import type { english } from '../../locales/en';
import { BracketPage } from '../bracket/BracketPage';
import { TournamentChatPage } from '../chat/TournamentChatPage';
import { SchedulePage } from '../competition/SchedulePage';
import { TournamentGallery } from '../galleries/EventGalleries';
import { MvpPage } from '../mvp/MvpPage';
import { StandingsPage } from '../standings/StandingsPage';
import { OverviewPage } from './OverviewPage';
import { TeamsPage } from './TeamsPage';

interface TournamentPage {
  value: keyof typeof english.tournamentTabs;
  /** Fills the body of the screen, with its own scroll view and footer. */
  Page: ComponentType<{ tournament: TournamentDetail }>;
  /** Omitted for a page that every tournament has. */
  isAvailable?: (tournament: TournamentDetail, userId: string) => boolean;
}

const TOURNAMENT_PAGES: TournamentPage[] = [
  { value: 'overview', Page: OverviewPage },
  { value: 'teams', Page: TeamsPage },
  { value: 'schedule', Page: SchedulePage },
  { value: 'standings', Page: StandingsPage, isAvailable: ({ format }) => format !== 'knockout' },
  { value: 'bracket', Page: BracketPage, isAvailable: ({ format }) => format !== 'groups' },
  { value: 'chat', Page: TournamentChatPage },
  { value: 'gallery', Page: TournamentGallery },
  { value: 'mvp', Page: MvpPage },
];

export function listTournamentPages(tournament: TournamentDetail, userId: string): TournamentPage[] {
  return TOURNAMENT_PAGES.filter((page) => page.isAvailable?.(tournament, userId) ?? true);
}
