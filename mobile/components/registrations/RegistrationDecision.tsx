import { refuseRegistrationSchema } from '@cinque/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useApproveRegistration, useRefuseRegistration } from '../../hooks/tournaments/useRegistrations';
import { type DisclosureProps, useDisclosure } from '../../hooks/useDisclosure';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFormSheet } from '../../hooks/useFormSheet';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../locales/errorTexts';
import type { RequestError } from '../../services/requestError';
import { playSuccessHaptic } from '../../utils/haptics';
import { getDisplayName } from '../../utils/text';
import { joinNames } from '../../utils/tournamentTexts';
import { TakeoverSheet } from '../draw/TakeoverSheet';
import { Button } from '../ui/Button';
import { Chip, ChipGroup } from '../ui/Chip';
import { FormField } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { getRegistrationKey, type RegistrationProps } from './RegistrationRow';
import { useRemindAction } from './useRemindAction';

const COMMON_REASONS = [
  { key: 'full', icon: 'people-outline' },
  { key: 'documents', icon: 'id-card-outline' },
  { key: 'fee', icon: 'cash-outline' },
] as const;

/** Refuse and Approve for a pending registration. A refused approval is explained in place. */
export function RegistrationDecision(props: RegistrationProps): ReactNode {
  const { t } = useTranslation();
  const { name } = props.registration;
  const approveRegistration = useApproveRegistration(getRegistrationKey(props));
  const refusalSheet = useFormSheet(`refuse-team:${props.registration.id}`);
  const takeoverSheet = useDisclosure();
  const [approvalError, setApprovalError] = useState<RequestError | null>(null);

  return (
    <View className="gap-3">
      {approvalError && <ApprovalErrorNotice {...props} error={approvalError} />}
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          className="flex-1"
          label={t('registrations.refuse')}
          accessibilityLabel={t('registrations.refuseTeam', { name })}
          onPress={refusalSheet.open}
        />
        {/* After the draw, a team enters only in place of another. */}
        {props.tournament.status === 'running' ? (
          <Button className="flex-1" label={t('registrations.replaceTeam')} onPress={takeoverSheet.open} />
        ) : (
          <Button
            className="flex-1"
            label={t('registrations.approve')}
            accessibilityLabel={t('registrations.approveTeam', { name })}
            isLoading={approveRegistration.isPending}
            onPress={() =>
              approveRegistration.mutate(undefined, {
                onSuccess: playSuccessHaptic,
                onRefusal: setApprovalError,
              })
            }
          />
        )}
      </View>
      <RefusalSheet {...props} {...refusalSheet.props} />
      {takeoverSheet.props.isOpen && <TakeoverSheet {...props} onClose={takeoverSheet.close} />}
    </View>
  );
}

function ApprovalErrorNotice({ error, ...props }: RegistrationProps & { error: RequestError }): ReactNode {
  const { t } = useTranslation();
  const remindAction = useRemindAction(getRegistrationKey(props));
  if (error.code !== 'SQUAD_DOCUMENTS_MISSING') {
    return <Notice tone="warning" message={describeError(error)} />;
  }

  // The squad is live, so the notice shrinks and disappears as players add their documents.
  const names = props.registration.squad
    .filter((member) => member.documentStatus === 'missing')
    .map((member) => getDisplayName(member.user));
  return (
    names.length > 0 && (
      <Notice
        tone="warning"
        message={t('registrations.approvalBlocked', { count: names.length, names: joinNames(names) })}
        action={remindAction}
      />
    )
  );
}

export function RefusalSheet({ isOpen, onClose, ...props }: RegistrationProps & DisclosureProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('registrations.refuseTeam', { name: props.registration.name })}
      subtitle={t('registrations.refusalHint')}
    >
      <RefusalForm {...props} onSaved={onClose} />
    </Sheet>
  );
}

function RefusalForm({ onSaved, ...props }: RegistrationProps & { onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const refuseRegistration = useRefuseRegistration(getRegistrationKey(props));
  const form = useDraftForm({
    draftKey: `refusal:${props.registration.id}:${props.registration.submittedAt}`,
    schema: refuseRegistrationSchema,
    defaultValues: { reason: '' },
  });

  function submitRefusal(): void {
    form.submitForm((request) => refuseRegistration.mutate(request, { form, onSuccess: onSaved }));
  }

  return (
    <>
      <SheetBody>
        <FormField control={form.control} name="reason" label={t('registrations.reason')}>
          {(field) => (
            <>
              <ChipGroup role="radiogroup" label={field.label}>
                {COMMON_REASONS.map(({ key, icon }) => {
                  const reason = t(`registrations.commonReasons.${key}`);
                  return (
                    <Chip
                      key={key}
                      role="radio"
                      icon={icon}
                      label={reason}
                      isSelected={field.value === reason}
                      onPress={() => field.onChange(reason)}
                    />
                  );
                })}
              </ChipGroup>
              <TextField {...field} multiline placeholder={t('registrations.reasonPlaceholder')} />
            </>
          )}
        </FormField>
      </SheetBody>
      <SheetFooter>
        <Button
          variant="danger"
          label={t('registrations.confirmRefusal')}
          isLoading={refuseRegistration.isPending}
          onPress={submitRefusal}
        />
      </SheetFooter>
    </>
  );
}
