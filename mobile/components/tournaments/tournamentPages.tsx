import type { TournamentDetail } from '@cinque/core';
import type { ComponentType } from 'react';

import type { english } from '../../locales/en';
import { i18n } from '../../locales/i18n';
import { BracketPage } from '../bracket/BracketPage';
import { TournamentChatPage } from '../chat/TournamentChatPage';
import { SchedulePage } from '../competition/SchedulePage';
import { TournamentGallery } from '../galleries/EventGalleries';
import { MvpPage } from '../mvp/MvpPage';
import { StandingsPage } from '../standings/StandingsPage';
import type { ScreenPages } from '../ui/PagedScreen';
import { OverviewPage } from './OverviewPage';
import { TeamsPage } from './TeamsPage';

/** Lists the pages that the tournament's format has. */
export function listTournamentPages(tournament: TournamentDetail): ScreenPages {
  function buildPage(
    value: keyof typeof english.tournamentTabs,
    Page: ComponentType<{ tournament: TournamentDetail }>,
  ): ScreenPages[number] {
    return { value, label: i18n.t(`tournamentTabs.${value}`), content: <Page tournament={tournament} /> };
  }

  return [
    buildPage('overview', OverviewPage),
    buildPage('teams', TeamsPage),
    buildPage('schedule', SchedulePage),
    ...(tournament.format === 'knockout' ? [] : [buildPage('standings', StandingsPage)]),
    ...(tournament.format === 'groups' ? [] : [buildPage('bracket', BracketPage)]),
    buildPage('chat', TournamentChatPage),
    buildPage('gallery', TournamentGallery),
    buildPage('mvp', MvpPage),
  ];
}
