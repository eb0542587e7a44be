import {
  MAX_NAME_LENGTH,
  renameNamedTeamSchema,
  type TeamReplacementRequest,
  type TournamentDetail,
} from '@cinque/core';
import { type ReactNode, useState } from 'react';

import { useClearingConsent } from '../../hooks/competition/useClearingConsent';
import { useReplaceDrawnTeam } from '../../hooks/competition/useCompetitionMutations';
import { useRegistrations } from '../../hooks/tournaments/useRegistrations';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../locales/errorTexts';
import { ClearedResultsDialog } from '../competition/ClearedResults';
import { ReplacementsCard } from '../registrations/ReplacementsCard';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';
import { Crest } from '../ui/Crest';
import { Field, FormField } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { DrawnTeamBanner } from './DrawnTeamBanner';
import type { DrawnTeamProps } from './drawnTeamProps';

interface ReplacementProps extends DrawnTeamProps {
  /** The pending registration that is selected at first. */
  defaultRegistrationId?: string;
}

export function ReplacementSheet(props: ReplacementProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isOpen title={t('draw.replacement.title')} onClose={props.onClose}>
      <ReplacementForm {...props} />
    </Sheet>
  );
}

function ReplacementForm({ view, team, defaultRegistrationId, onClose }: ReplacementProps): ReactNode {
  const { t } = useTranslation();
  const { tournament } = view;
  const [registrationId, setRegistrationId] = useState(defaultRegistrationId ?? null);
  const form = useDraftForm({
    draftKey: `replace-team:${team.id}`,
    schema: renameNamedTeamSchema,
    defaultValues: { name: '' },
  });
  const hasNameField = !tournament.isOfficial && registrationId === null;
  const replaceTeam = useReplaceDrawnTeam(tournament.id);
  const { submitRequest, consent, refusal } = useClearingConsent(replaceTeam, () => {
    form.discardDraft();
    onClose();
  });

  function submitReplacement(replacement: TeamReplacementRequest['replacement']): void {
    submitRequest({ teamId: team.id, replacement, clearedFixtureIds: [] });
  }

  return (
    <>
      <SheetBody>
        <DrawnTeamBanner view={view} team={team} />
        <Text color="foreground-secondary">{t('draw.replacement.hint')}</Text>
        {hasNameField && (
          <FormField control={form.control} name="name" label={t('draw.replacement.name')}>
            {(controlProps) => (
              <TextField
                {...controlProps}
                maxLength={MAX_NAME_LENGTH}
                autoCapitalize="words"
                returnKeyType="done"
              />
            )}
          </FormField>
        )}
        <Field label={t(hasNameField ? 'draw.replacement.orRegistered' : 'draw.replacement.registered')}>
          <PendingTeams tournament={tournament} selectedId={registrationId} onSelect={setRegistrationId} />
        </Field>
      </SheetBody>
      <SheetFooter>
        {refusal && <Notice tone="danger" message={describeError(refusal)} />}
        <Button
          label={t('draw.replacement.action')}
          isDisabled={tournament.isOfficial && registrationId === null}
          isLoading={replaceTeam.isPending}
          onPress={() =>
            registrationId === null
              ? form.submitForm(submitReplacement)
              : submitReplacement({ registrationId })
          }
        />
      </SheetFooter>
      {consent && <ClearedResultsDialog view={view} consent={consent} />}
    </>
  );
}

interface PendingTeamsProps {
  tournament: TournamentDetail;
  selectedId: string | null;
  onSelect: (registrationId: string | null) => void;
}

function PendingTeams({ tournament, selectedId, onSelect }: PendingTeamsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryState query={useRegistrations(tournament)} skeleton={<SkeletonBlock className="h-14" />}>
      {(registrations) => {
        const pendingTeams = registrations.filter((registration) => registration.status === 'pending');
        if (pendingTeams.length === 0) {
          return (
            <>
              <Text variant="meta">{t('draw.replacement.noneRegistered')}</Text>
              <ReplacementsCard tournament={tournament} />
            </>
          );
        }
        return (
          <ListCard role="radiogroup" aria-label={t('draw.replacement.registered')}>
            {pendingTeams.map((team) => (
              <CheckRow
                key={team.id}
                role="radio"
                title={team.name}
                leading={<Crest team={team} size={32} />}
                isChecked={team.id === selectedId}
                onPress={() => onSelect(team.id === selectedId ? null : team.id)}
              />
            ))}
          </ListCard>
        );
      }}
    </QueryState>
  );
}
