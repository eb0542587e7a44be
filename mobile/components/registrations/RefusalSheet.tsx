import { refuseRegistrationSchema } from '@cinque/core';
import type { ReactNode } from 'react';

import { useRefuseRegistration } from '../../hooks/tournaments/useRegistrations';
import type { DisclosureProps } from '../../hooks/useDisclosure';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTranslation } from '../../hooks/useTranslation';
import { describeSquad } from '../../utils/tournamentTexts';
import { TeamBanner } from '../teams/TeamBanner';
import { Button } from '../ui/Button';
import { type ControlProps, FormField } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { OptionTiles } from '../ui/OptionTiles';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { getRegistrationKey, type RegistrationProps } from './RegistrationRow';

const COMMON_REASONS = [
  { key: 'full', icon: 'people-outline' },
  { key: 'documents', icon: 'id-card-outline' },
  { key: 'fee', icon: 'cash-outline' },
] as const;

export function RefusalSheet({ isOpen, onClose, ...props }: RegistrationProps & DisclosureProps): ReactNode {
  const { t } = useTranslation();
  const { name, status } = props.registration;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(status === 'approved' ? 'registrations.removeApprovedTeam' : 'registrations.refuseTeam', {
        name,
      })}
      subtitle={t('registrations.refusalHint')}
    >
      <RefusalForm {...props} onSaved={onClose} />
    </Sheet>
  );
}

function RefusalForm({ onSaved, ...props }: RegistrationProps & { onSaved: () => void }): ReactNode {
  const { tournament, registration } = props;
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const refuseRegistration = useRefuseRegistration(getRegistrationKey(props));
  const form = useDraftForm({
    draftKey: `refusal:${registration.id}:${registration.submittedAt}`,
    schema: refuseRegistrationSchema,
    defaultValues: { reason: '' },
  });

  function submitRefusal(): void {
    form.submitForm((request) => refuseRegistration.mutate(request, { form, onSuccess: onSaved }));
  }

  return (
    <>
      <SheetBody>
        {!isNarrow && <TeamBanner isCompact team={registration} subtitle={describeSquad(registration)} />}
        <FormField control={form.control} name="reason" label={t('registrations.reason')}>
          {(field) => (
            <>
              <CommonReasonPicker {...field} isOfficial={tournament.isOfficial} />
              <TextField {...field} multiline placeholder={t('registrations.reasonPlaceholder')} />
            </>
          )}
        </FormField>
      </SheetBody>
      <SheetFooter>
        <Button
          variant="danger"
          label={t(registration.status === 'approved' ? 'namedTeams.remove' : 'registrations.confirmRefusal')}
          isLoading={refuseRegistration.isPending}
          onPress={submitRefusal}
        />
      </SheetFooter>
    </>
  );
}

/** `value` is the text of the reason. Missing documents are offered only where documents are required. */
function CommonReasonPicker({
  isOfficial,
  ...field
}: ControlProps<string> & { isOfficial: boolean }): ReactNode {
  const { t } = useTranslation();
  const options = COMMON_REASONS.filter(({ key }) => isOfficial || key !== 'documents').map(
    ({ key, icon }) => {
      const reason: string = t(`registrations.commonReasons.${key}`);
      return { value: reason, label: reason, icon };
    },
  );

  return (
    <OptionTiles
      {...field}
      options={options}
      renderSymbol={(reason, color) => {
        const option = options.find(({ value }) => value === reason);
        return option && <Icon name={option.icon} size={24} color={color} />;
      }}
    />
  );
}
