import type { OwnTeam, TournamentDetail } from '@cinque/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useShareInvite } from '../../hooks/invites/useInvites';
import { useSession } from '../../hooks/session/useSession';
import { useOwnTeams, useTeam } from '../../hooks/teams/useTeams';
import { getRegistrationHref, useRegisterTeam } from '../../hooks/tournaments/useRegistrations';
import { describeError } from '../../locales/errorTexts';
import type { RequestError } from '../../services/requestError';
import { playSuccessHaptic } from '../../utils/haptics';
import { describeShortSquad, getTournamentSummary } from '../../utils/tournamentTexts';
import { TournamentBanner } from '../tournaments/TournamentBanner';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';
import { Crest } from '../ui/Crest';
import { EmptyState } from '../ui/EmptyState';
import { Footer } from '../ui/Footer';
import { Notice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';
import { ScrollBody } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { SquadPicker } from './SquadPicker';

const FORM_SKELETON = <Skeleton cardHeights={[68]} rowCount={6} />;

export function RegisterTeamForm({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { userId } = useSession();
  const teamsQuery = useOwnTeams();
  const [selectedTeamId, setSelectedTeamId] = useState<string>();
  const teams =
    teamsQuery.data?.filter(({ captainId, sport }) => captainId === userId && sport === tournament.sport) ??
    [];
  const teamId = selectedTeamId ?? teams[0]?.id;

  return (
    <QueryState query={teamsQuery} skeleton={FORM_SKELETON}>
      {() =>
        teamId === undefined ? (
          <NoEligibleTeam tournament={tournament} />
        ) : (
          <SquadForm key={teamId} tournament={tournament} teamId={teamId}>
            <TeamPicker teams={teams} value={teamId} onChange={setSelectedTeamId} />
          </SquadForm>
        )
      }
    </QueryState>
  );
}

function SquadForm({
  tournament,
  teamId,
  children,
}: {
  tournament: TournamentDetail;
  teamId: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const teamQuery = useTeam(teamId);
  const registerTeam = useRegisterTeam(tournament.id);
  const [chosenIds, setChosenIds] = useState<string[]>();
  const [refusal, setRefusal] = useState<RequestError | null>(null);

  const rosterIds = teamQuery.data?.members.map((member) => member.user.id) ?? [];
  const playerIds = rosterIds.filter((id) => chosenIds?.includes(id) ?? true);
  const shortSquadNote = describeShortSquad(tournament, playerIds.length);

  function submitRegistration(): void {
    registerTeam.mutate(
      { teamId, playerIds },
      {
        onSuccess({ registrationId }) {
          playSuccessHaptic();
          router.dismissTo(getRegistrationHref({ tournamentId: tournament.id, registrationId }));
        },
        onRefusal: setRefusal,
      },
    );
  }

  return (
    <QueryState query={teamQuery} skeleton={FORM_SKELETON}>
      {(team) => (
        <>
          <ScrollBody>
            <View className="-mx-4 -mb-1">
              <TournamentBanner tournament={tournament} />
            </View>
            {children}
            {tournament.isOfficial && (
              <Notice tone="accent" icon="shield-checkmark" message={t('registrations.officialSquadHint')} />
            )}
            <Section
              title={t('registrations.squad')}
              detail={t('registrations.selectedCount', {
                selectedCount: playerIds.length,
                rosterCount: rosterIds.length,
              })}
            >
              <SquadPicker
                members={team.members}
                value={playerIds}
                lockedIds={tournament.isOfficial ? rosterIds : []}
                onChange={(ids) => {
                  setChosenIds(ids);
                  setRefusal(null);
                }}
              />
            </Section>
          </ScrollBody>
          <Footer note={shortSquadNote}>
            {refusal && <Notice tone="warning" message={describeError(refusal)} />}
            <Button
              label={t('registrations.submit')}
              isDisabled={shortSquadNote !== undefined}
              isLoading={registerTeam.isPending}
              onPress={submitRegistration}
            />
          </Footer>
        </>
      )}
    </QueryState>
  );
}

function TeamPicker({
  teams,
  value,
  onChange,
}: {
  teams: OwnTeam[];
  value: string;
  onChange: (teamId: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard role="radiogroup" aria-label={t('teams.title')}>
      {teams.map((team) => (
        <CheckRow
          key={team.id}
          role="radio"
          title={team.name}
          subtitle={t('teams.playerCount', { count: team.memberCount })}
          leading={<Crest team={team} />}
          isChecked={team.id === value}
          onPress={() => onChange(team.id)}
        />
      ))}
    </ListCard>
  );
}

function NoEligibleTeam({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const shareInvite = useShareInvite();
  return (
    <ScrollBody>
      <EmptyState
        icon="shirt-outline"
        title={t('registrations.noTeamTitle')}
        message={t('registrations.noTeamMessage', { sport: t(`sports.${tournament.sport}`).toLowerCase() })}
      >
        <Button icon="add" label={t('registrations.createTeam')} onPress={() => router.push('/teams/new')} />
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('registrations.sendToCaptain')}
          onPress={() => shareInvite(tournament.invite, getTournamentSummary(tournament))}
        />
      </EmptyState>
    </ScrollBody>
  );
}
