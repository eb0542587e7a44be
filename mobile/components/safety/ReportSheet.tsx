import { REPORT_REASONS, reportDetailsSchema, type ReportReason, type ReportTarget } from '@cinque/core';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import * as z from 'zod';

import { type NamedUser, useReportContent } from '../../hooks/safety/useSafety';
import type { DisclosureProps } from '../../hooks/useDisclosure';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useTranslation } from '../../hooks/useTranslation';
import { getDisplayName } from '../../utils/text';
import { Button } from '../ui/Button';
import { type ControlProps, FormField } from '../ui/Field';
import { Icon, type IconName } from '../ui/Icon';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';

const REASON_ICONS: Record<ReportReason, IconName> = {
  harassment: 'hand-left-outline',
  inappropriate: 'eye-off-outline',
  spam: 'megaphone-outline',
  other: 'flag-outline',
};

const reportFormSchema = reportDetailsSchema.extend({ shouldBlock: z.boolean() });

interface ReportSheetProps extends DisclosureProps {
  target: ReportTarget;
  /** The author of the message or photo, or the reported user. Null if anonymous or deleted. */
  user: NamedUser | null;
}

/** Reports a message, photo, comment or user, and offers to block `user` with it. */
export function ReportSheet({ target, user, ...sheetProps }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      title={t(`safety.reportTitle.${target.targetType}`)}
      subtitle={user ? t('safety.reportHint', { name: getDisplayName(user) }) : undefined}
    >
      <ReportForm target={target} user={user} onClose={sheetProps.onClose} />
    </Sheet>
  );
}

function ReportForm({ target, user, onClose }: Omit<ReportSheetProps, 'isOpen'>): ReactNode {
  const { t } = useTranslation();
  const reportContent = useReportContent();
  const { control, ...form } = useDraftForm({
    schema: reportFormSchema,
    draftKey: `report:${target.targetId}`,
    defaultValues: { note: '', shouldBlock: false },
  });

  function sendReport({ shouldBlock, ...details }: z.infer<typeof reportFormSchema>): void {
    reportContent.mutate(
      { report: { ...target, ...details }, userIdToBlock: shouldBlock && user ? user.id : null },
      { form, onSuccess: onClose },
    );
  }

  return (
    <>
      <SheetBody>
        <FormField control={control} name="reason" label={t('safety.reason')}>
          {(field) => <ReasonPicker {...field} />}
        </FormField>
        <FormField control={control} name="note" label={t('safety.note')}>
          {(field) => <TextField {...field} multiline placeholder={t('safety.notePlaceholder')} />}
        </FormField>
        {user && (
          <FormField
            isLabelHidden
            control={control}
            name="shouldBlock"
            label={t('safety.alsoBlock', { name: getDisplayName(user) })}
          >
            {(field) => <SwitchRow {...field} />}
          </FormField>
        )}
      </SheetBody>
      <SheetFooter>
        <Button
          label={t('safety.sendReport')}
          isLoading={reportContent.isPending}
          onPress={() => form.submitForm(sendReport)}
        />
      </SheetFooter>
    </>
  );
}

function ReasonPicker({ value, onChange, label }: ControlProps<ReportReason>): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {REPORT_REASONS.map((reason) => (
        <Touchable
          key={reason}
          role="radio"
          aria-checked={reason === value}
          className={clsx(
            'w-[45%] grow gap-2 rounded-control border p-3',
            reason === value ? 'border-foreground-secondary bg-surface-selected' : 'border-border bg-surface',
          )}
          onPress={() => onChange(reason)}
        >
          <View className="flex-row justify-between">
            <Icon name={REASON_ICONS[reason]} size={24} color="primary-text" />
            <Icon
              name={reason === value ? 'radio-button-on' : 'ellipse-outline'}
              color={reason === value ? 'foreground' : 'foreground-muted'}
            />
          </View>
          <Text variant="compact" weight="semibold">
            {t(`safety.reasons.${reason}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
