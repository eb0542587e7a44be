import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useTeam } from '../../hooks/teams/useTeams';
import { useUpdateSquad } from '../../hooks/tournaments/useRegistrations';
import { useSquadDraft } from '../../hooks/tournaments/useSquadDraft';
import type { DisclosureProps } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../locales/errorTexts';
import type { RequestError } from '../../services/requestError';
import { describeShortSquad } from '../../utils/tournamentTexts';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { Skeleton } from '../ui/Skeleton';
import { getRegistrationKey, type RegistrationProps } from './RegistrationRow';
import { SquadPicker } from './SquadPicker';

type EditSquadProps = RegistrationProps & DisclosureProps & { teamId: string };

export function EditSquadSheet(props: EditSquadProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={props.isOpen}
      onClose={props.onClose}
      title={t('registrations.editSquad')}
      subtitle={props.tournament.isOfficial ? t('errors.SQUAD_TRIM_NOT_ALLOWED') : props.tournament.name}
    >
      <EditSquadForm {...props} />
    </Sheet>
  );
}

function EditSquadForm(props: EditSquadProps): ReactNode {
  const { tournament, registration, teamId, onClose } = props;
  const { t } = useTranslation();
  const teamQuery = useTeam(teamId);
  const updateSquad = useUpdateSquad(getRegistrationKey(props));
  const rosterIds = teamQuery.data?.members.map((member) => member.user.id) ?? [];
  const squadDraft = useSquadDraft(tournament, teamId, rosterIds);
  const currentIds = registration.squad.map((member) => member.user.id);
  const [selectedIds, setSelectedIds] = useState(currentIds);
  const [refusal, setRefusal] = useState<RequestError | null>(null);

  const playerIds = selectedIds.filter((id) => rosterIds.includes(id));
  const shortSquadNote = describeShortSquad(tournament, playerIds.length);
  const warning = shortSquadNote ?? (refusal && describeError(refusal));

  function submitSquad(): void {
    updateSquad.mutate(
      { playerIds },
      {
        onSuccess() {
          squadDraft.setPlayerIds(playerIds);
          onClose();
        },
        onRefusal: setRefusal,
      },
    );
  }

  return (
    <QueryState query={teamQuery} skeleton={<Skeleton cardHeights={[480]} />}>
      {(team) => (
        <>
          <SheetBody>
            {tournament.isOfficial && currentIds.length === team.members.length && (
              <Notice
                icon="person-add"
                message={t('registrations.wholeRosterEntered')}
                action={{ label: t('teams.invite'), onPress: () => router.push(`/teams/${teamId}`) }}
              />
            )}
            <SquadPicker
              team={team}
              teamSize={tournament.teamSize}
              value={playerIds}
              lockedIds={tournament.isOfficial ? currentIds : []}
              onChange={(ids) => {
                setSelectedIds(ids);
                setRefusal(null);
              }}
            />
          </SheetBody>
          <SheetFooter>
            {warning ? <Notice tone="warning" message={warning} /> : null}
            <Button
              label={t('common.save')}
              isDisabled={shortSquadNote !== undefined}
              isLoading={updateSquad.isPending}
              onPress={submitSquad}
            />
          </SheetFooter>
        </>
      )}
    </QueryState>
  );
}
