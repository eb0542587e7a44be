import {
  findAbusiveTerm,
  MAX_NAME_LENGTH,
  MAX_TOURNAMENT_TEAMS,
  parseTeamNameList,
  partitionTeamNames,
  type TournamentDetail,
} from '@cinque/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';

import { useAddNamedTeams } from '../../hooks/tournaments/useRegistrations';
import type { DisclosureProps } from '../../hooks/useDisclosure';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useTranslation } from '../../hooks/useTranslation';
import { i18n } from '../../locales/i18n';
import { toggleItem } from '../../utils/selection';
import { Button } from '../ui/Button';
import { FormField } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { NamedTeamsPreview } from './NamedTeamsPreview';

const formSchema = z.object({ text: z.string(), excludedNames: z.array(z.string()) });
type FormValues = z.infer<typeof formSchema>;

interface ListSummary {
  listedNames: string[];
  duplicateNames: string[];
  /** `listedNames` without the excluded ones. */
  newNames: string[];
  /** Includes the teams that the tournament already has. */
  teamCount: number;
  canRaiseMaxTeams: boolean;
}

export function NamedTeamsSheet({
  tournament,
  ...sheetProps
}: DisclosureProps & { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} title={t('namedTeams.title')} subtitle={t('namedTeams.subtitle')}>
      <NamedTeamsForm tournament={tournament} onSaved={sheetProps.onClose} />
    </Sheet>
  );
}

function NamedTeamsForm({
  tournament,
  onSaved,
}: {
  tournament: TournamentDetail;
  onSaved: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { id, maxTeams } = tournament;
  const addNamedTeams = useAddNamedTeams(id);
  const form = useDraftForm({
    draftKey: `named-teams:${id}`,
    schema: formSchema,
    defaultValues: { text: '', excludedNames: [] },
  });
  const [text, excludedNames] = useWatch({ control: form.control, name: ['text', 'excludedNames'] });
  const { listedNames, duplicateNames, newNames, teamCount, canRaiseMaxTeams } = summarizeList(tournament, {
    text,
    excludedNames,
  });

  function submitNames(values: FormValues): void {
    const list = summarizeList(tournament, values);
    const message = describeListError(list.newNames, list.teamCount);
    if (message !== null) {
      form.setError('text', { message }, { shouldFocus: true });
      return;
    }
    addNamedTeams.mutate(
      { names: list.newNames, canRaiseMaxTeams: list.canRaiseMaxTeams },
      { form, onSuccess: onSaved },
    );
  }

  return (
    <>
      <SheetBody>
        <FormField
          control={form.control}
          name="text"
          label={t('namedTeams.names')}
          hint={t('namedTeams.hint')}
        >
          {(field) => (
            <TextField
              {...field}
              multiline
              autoCapitalize="words"
              autoCorrect={false}
              placeholder={t('namedTeams.placeholder')}
            />
          )}
        </FormField>
        {duplicateNames.length > 0 && (
          <Notice message={t('namedTeams.duplicates', { names: [...new Set(duplicateNames)].join(', ') })} />
        )}
        {canRaiseMaxTeams && (
          <Notice tone="accent" message={t('namedTeams.raisesMaximum', { maxTeams, teamCount })} />
        )}
        <NamedTeamsPreview
          tournament={tournament}
          listedNames={listedNames}
          newNames={newNames}
          onToggle={(name) => form.setValue('excludedNames', toggleItem(excludedNames, name))}
        />
      </SheetBody>
      <SheetFooter>
        <Button
          label={t('namedTeams.submit', { count: newNames.length })}
          isLoading={addNamedTeams.isPending}
          onPress={() => form.submitForm(submitNames)}
        />
      </SheetFooter>
    </>
  );
}

function summarizeList(
  { teams, maxTeams }: TournamentDetail,
  { text, excludedNames }: FormValues,
): ListSummary {
  const { newNames: listedNames, duplicateNames } = partitionTeamNames(
    parseTeamNameList(text),
    teams.map((team) => team.name),
  );
  const newNames = listedNames.filter((name) => !excludedNames.includes(name));
  const teamCount = teams.length + newNames.length;
  const canRaiseMaxTeams = teamCount > maxTeams && teamCount <= MAX_TOURNAMENT_TEAMS;
  return { listedNames, duplicateNames, newNames, teamCount, canRaiseMaxTeams };
}

function describeListError(names: string[], teamCount: number): string | null {
  const longName = names.find((name) => name.length > MAX_NAME_LENGTH);
  if (longName !== undefined) {
    return i18n.t('namedTeams.nameTooLong', {
      name: longName.slice(0, MAX_NAME_LENGTH),
      limit: MAX_NAME_LENGTH,
    });
  }
  const term = names.map(findAbusiveTerm).find(Boolean);
  if (term !== undefined) {
    return i18n.t('errors.TEXT_ABUSIVE', { term });
  }
  if (teamCount > MAX_TOURNAMENT_TEAMS) {
    return i18n.t('namedTeams.tooMany', { teamCount, limit: MAX_TOURNAMENT_TEAMS });
  }
  return names.length === 0 ? i18n.t('namedTeams.noNewName') : null;
}
