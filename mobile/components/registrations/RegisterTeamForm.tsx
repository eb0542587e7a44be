import type { OwnTeam, TeamDetail, TournamentDetail } from '@cinque/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useShareInvite } from '../../hooks/invites/useInvites';
import { useSession } from '../../hooks/session/useSession';
import { useOwnTeams, useTeam } from '../../hooks/teams/useTeams';
import { getRegistrationHref, useRegisterTeam } from '../../hooks/tournaments/useRegistrations';
import { useSquadDraft } from '../../hooks/tournaments/useSquadDraft';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../locales/errorTexts';
import type { RequestError } from '../../services/requestError';
import { formatDateRange } from '../../utils/dates';
import { playSuccessHaptic } from '../../utils/haptics';
import { joinFacts } from '../../utils/text';
import { describeShortSquad, getTournamentSummary } from '../../utils/tournamentTexts';
import { TrophyBanner } from '../tournaments/TrophyBanner';
import { Button } from '../ui/Button';
import { Chip, ChipGroup } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { Footer } from '../ui/Footer';
import { Notice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';
import { ScrollBody } from '../ui/ScrollBody';
import { Skeleton } from '../ui/Skeleton';
import { SquadPicker } from './SquadPicker';

const FORM_SKELETON = <Skeleton cardHeights={[76, 480]} />;

interface RegisterTeamFormProps {
  tournament: TournamentDetail;
  /** Ignored unless the user can register that team. */
  defaultTeamId?: string;
}

export function RegisterTeamForm({ tournament, defaultTeamId }: RegisterTeamFormProps): ReactNode {
  const { userId } = useSession();
  const teamsQuery = useOwnTeams();
  const [selectedTeamId, setSelectedTeamId] = useState(defaultTeamId);
  const teams =
    teamsQuery.data?.filter(({ captainId, sport }) => captainId === userId && sport === tournament.sport) ??
    [];
  const team = teams.find(({ id }) => id === selectedTeamId) ?? teams[0];

  return (
    <QueryState query={teamsQuery} skeleton={FORM_SKELETON}>
      {() =>
        team === undefined ? (
          <NoEligibleTeam tournament={tournament} />
        ) : (
          <SquadFormLoader key={team.id} tournament={tournament} teamId={team.id}>
            {teams.length > 1 && <TeamPicker teams={teams} value={team.id} onChange={setSelectedTeamId} />}
          </SquadFormLoader>
        )
      }
    </QueryState>
  );
}

interface SquadFormProps {
  tournament: TournamentDetail;
  team: TeamDetail;
  /** The team picker. */
  children: ReactNode;
}

function SquadFormLoader({ teamId, ...props }: Omit<SquadFormProps, 'team'> & { teamId: string }): ReactNode {
  return (
    <QueryState query={useTeam(teamId)} skeleton={FORM_SKELETON}>
      {(team) => <SquadForm {...props} team={team} />}
    </QueryState>
  );
}

function SquadForm({ tournament, team, children }: SquadFormProps): ReactNode {
  const { t } = useTranslation();
  const registerTeam = useRegisterTeam(tournament.id);
  const rosterIds = team.members.map((member) => member.user.id);
  const { playerIds, setPlayerIds } = useSquadDraft(tournament, team.id, rosterIds);
  const [refusal, setRefusal] = useState<RequestError | null>(null);

  const { name, startDate, endDate, venue, teamSize, isOfficial } = tournament;
  const shortSquadNote = describeShortSquad(tournament, playerIds.length);

  function submitRegistration(): void {
    registerTeam.mutate(
      { teamId: team.id, playerIds },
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
    <>
      <ScrollBody>
        <TrophyBanner
          title={name}
          subtitle={joinFacts(formatDateRange(startDate, endDate), venue.cityName)}
        />
        {children}
        <RosterNotice tournament={tournament} team={team} />
        <SquadPicker
          team={team}
          teamSize={teamSize}
          value={playerIds}
          lockedIds={isOfficial ? rosterIds : []}
          onChange={(ids) => {
            setPlayerIds(ids);
            setRefusal(null);
          }}
        />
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
  );
}

/** Leads the captain of a short roster to its invite, or explains what an official entry shares. */
function RosterNotice({ tournament, team }: Omit<SquadFormProps, 'children'>): ReactNode {
  const { t } = useTranslation();
  const missingCount = tournament.teamSize - team.members.length;

  if (missingCount > 0) {
    return (
      <Notice
        tone="warning"
        icon="person-add"
        message={t('registrations.playersNeeded', { count: missingCount })}
        action={{ label: t('teams.invite'), onPress: () => router.push(`/teams/${team.id}`) }}
      />
    );
  }
  return (
    tournament.isOfficial && (
      <Notice tone="accent" icon="shield-checkmark" message={t('registrations.officialSquadHint')} />
    )
  );
}

interface TeamPickerProps {
  teams: OwnTeam[];
  value: string;
  onChange: (teamId: string) => void;
}

function TeamPicker({ teams, value, onChange }: TeamPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipGroup role="radiogroup" label={t('teams.title')}>
      {teams.map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          icon="shirt-outline"
          label={name}
          isSelected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipGroup>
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
        <Button
          icon="add"
          label={t('registrations.createTeam')}
          onPress={() => router.push(`/teams/new?sport=${tournament.sport}`)}
        />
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
