import type { TournamentTeam } from '@cinque/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useIsDrawLocked } from '../../hooks/competition/useIsDrawLocked';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { returnToSchedule } from '../competition/fixtureNavigation';
import type { LoadedSchedule } from '../competition/ScheduleQueryState';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { Notice } from '../ui/Notice';
import { ScrollBody } from '../ui/ScrollBody';
import { DrawnTeamMenu } from './DrawnTeamMenu';
import { DrawSections } from './DrawSections';

export function DrawOverview({ view, fixtures, onRefresh }: LoadedSchedule): ReactNode {
  const { t } = useTranslation();
  const { id } = view.tournament;
  const [selectedTeam, setSelectedTeam] = useState<TournamentTeam | null>(null);
  const menu = useDisclosure();
  const isLocked = useIsDrawLocked(view.tournament);
  const needsTimetable =
    view.canManage &&
    fixtures.some(({ status }) => status === 'pending') &&
    fixtures.every(({ startsAt }) => startsAt === null);

  function openMenu(team: TournamentTeam): void {
    setSelectedTeam(team);
    menu.open();
  }

  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        {view.canManage && <Notice message={t(isLocked ? 'draw.lockedHint' : 'draw.unlockedHint')} />}
        <DrawSections view={view} onSelect={view.canManage ? openMenu : undefined} />
      </ScrollBody>
      <Footer>
        {needsTimetable ? (
          <Button
            icon="time-outline"
            label={t('draw.setTimes')}
            // Saving the timetable goes back, and the next step is on the screen before this one.
            onPress={() => router.replace(`/tournaments/${id}/timetable`)}
          />
        ) : (
          <Button variant="secondary" label={t('draw.viewSchedule')} onPress={() => returnToSchedule(id)} />
        )}
      </Footer>
      {selectedTeam && (
        <DrawnTeamMenu
          {...menu.props}
          view={view}
          team={selectedTeam}
          isLocked={isLocked}
          fixtures={fixtures}
        />
      )}
    </>
  );
}
