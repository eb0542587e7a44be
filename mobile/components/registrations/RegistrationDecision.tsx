import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useApproveRegistration } from '../../hooks/tournaments/useRegistrations';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormSheet } from '../../hooks/useFormSheet';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../locales/errorTexts';
import type { RequestError } from '../../services/requestError';
import { playSuccessHaptic } from '../../utils/haptics';
import { getDisplayName } from '../../utils/text';
import { joinNames } from '../../utils/tournamentTexts';
import { TakeoverSheet } from '../draw/TakeoverSheet';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { RefusalSheet } from './RefusalSheet';
import { getRegistrationKey, type RegistrationProps } from './RegistrationRow';
import { useRemindAction } from './useRemindAction';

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
