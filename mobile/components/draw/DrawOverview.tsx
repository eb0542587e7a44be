import { isDrawLocked, type TournamentTeam } from '@cinque/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUndoDraw } from '../../hooks/competition/useCompetitionMutations';
import { useDisclosure } from '../../hooks/useDisclosure';
import { returnToSchedule } from '../competition/fixtureNavigation';
import type { LoadedSchedule } from '../competition/ScheduleQueryState';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Footer } from '../ui/Footer';
import { Notice } from '../ui/Notice';
import { ScrollBody } from '../ui/ScrollBody';
import { TextButton } from '../ui/TextButton';
import { DrawnTeamMenu } from './DrawnTeamMenu';
import { DrawSections } from './DrawSections';

export function DrawOverview({ view, fixtures, onRefresh }: LoadedSchedule): ReactNode {
  const { t } = useTranslation();
  const { id, teams } = view.tournament;
  const [selectedTeam, setSelectedTeam] = useState<TournamentTeam | null>(null);
  const menu = useDisclosure();
  const isLocked = isDrawLocked(fixtures, teams.filter((team) => team.status === 'withdrawn').length);
  const needsTimetable = view.canManage && fixtures.every((fixture) => fixture.startsAt === null);

  function openMenu(team: TournamentTeam): void {
    setSelectedTeam(team);
    menu.open();
  }

  return (
    <>
      <ScrollBody layout="form" onRefresh={onRefresh}>
        {view.canManage && <Notice message={t(isLocked ? 'draw.lockedHint' : 'draw.unlockedHint')} />}
        <DrawSections view={view} onSelect={view.canManage ? openMenu : undefined} />
        {view.canManage && !isLocked && <UndoDrawButton tournamentId={id} />}
      </ScrollBody>
      <Footer>
        {needsTimetable && (
          <Button label={t('draw.setTimes')} onPress={() => router.push(`/tournaments/${id}/timetable`)} />
        )}
        <Button variant="secondary" label={t('draw.viewSchedule')} onPress={() => returnToSchedule(id)} />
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

function UndoDrawButton({ tournamentId }: { tournamentId: string }): ReactNode {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const undoDraw = useUndoDraw(tournamentId);
  return (
    <>
      <TextButton
        icon="arrow-undo-outline"
        color="danger-text"
        label={t('draw.undo.action')}
        onPress={dialog.open}
      />
      <ConfirmDialog
        {...dialog.props}
        isDestructive
        title={t('draw.undo.title')}
        message={t('draw.undo.message')}
        confirmLabel={t('draw.undo.action')}
        isLoading={undoDraw.isPending}
        onConfirm={undoDraw.mutate}
      />
    </>
  );
}
