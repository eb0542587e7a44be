import {
  DOCUMENT_TYPES,
  documentFieldsSchema,
  type DocumentRequest,
  idSchema,
  type IdentityDocuments,
} from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import type { LocalImage } from '../../adapters/localFiles';
import { useSaveDocuments } from '../../hooks/documents/useDocuments';
import { useUpload } from '../../hooks/media/useUpload';
import { useAdapters } from '../../hooks/useAdapters';
import { useDraftForm } from '../../hooks/useDraftForm';
import { i18n } from '../../locales/i18n';
import { navigateBack } from '../../utils/navigation';
import { Button } from '../ui/Button';
import { FormField } from '../ui/Field';
import { Footer } from '../ui/Footer';
import { Notice } from '../ui/Notice';
import { ScrollBody } from '../ui/ScrollBody';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TextField } from '../ui/TextField';
import { DocumentPhotoField } from './DocumentPhotoField';

const formSchema = documentFieldsSchema.extend({
  imageKey: idSchema.nullable().pipe(z.string({ error: () => i18n.t('documents.photoRequired') })),
});

// These keep the values out of the keyboard's dictionary and the system's autofill store.
const SENSITIVE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  spellCheck: false,
  autoComplete: 'off',
  importantForAutofill: 'no',
  returnKeyType: 'done',
} as const;

interface DocumentFormProps {
  documents: IdentityDocuments | null;
  /** The request that the form was opened from. Saving shares the documents with its tournament. */
  request?: DocumentRequest;
}

export function DocumentForm({ documents, request }: DocumentFormProps): ReactNode {
  const { t } = useTranslation();
  const { toast } = useAdapters();
  const saveDocuments = useSaveDocuments();
  const { control, ...form } = useDraftForm({
    draftKey: 'documents',
    isSensitive: true,
    schema: formSchema,
    defaultValues: documents ?? { documentType: 'id_card', documentNumber: '', taxCode: '', imageKey: null },
  });
  const upload = useUpload('document', (key) => form.setValue('imageKey', key, { shouldValidate: true }));
  const typeOptions = DOCUMENT_TYPES.map((value) => ({ value, label: t(`documents.types.${value}`) }));

  function replacePhoto(image: LocalImage): void {
    // If this upload fails, the form must not save the previous photo in its place.
    form.setValue('imageKey', null);
    upload.startUpload(image);
  }

  function closeForm(): void {
    toast.showToast({ text: request ? t('documents.shared', { ...request }) : t('documents.saved') });
    navigateBack();
  }

  function submitDocuments(): void {
    form.submitForm((fields) =>
      saveDocuments.mutate(
        { ...fields, shareWithTournamentId: request?.tournamentId },
        { form, onSuccess: closeForm },
      ),
    );
  }

  return (
    <>
      <ScrollBody layout="form">
        <Notice
          tone="accent"
          icon="lock-closed"
          message={request ? t('documents.sharingOnSave', { ...request }) : t('documents.privacy')}
        />
        <FormField control={control} name="documentType" label={t('documents.type')}>
          {(field) => <SegmentedControl {...field} options={typeOptions} />}
        </FormField>
        <FormField control={control} name="documentNumber" label={t('documents.number')}>
          {(field) => <TextField {...field} {...SENSITIVE_INPUT_PROPS} />}
        </FormField>
        <FormField
          control={control}
          name="taxCode"
          label={t('documents.taxCode')}
          hint={t('documents.taxCodeHint')}
        >
          {(field) => <TextField {...field} {...SENSITIVE_INPUT_PROPS} />}
        </FormField>
        <FormField control={control} name="imageKey" label={t('documents.photo')}>
          {({ value, hasError }) => (
            <DocumentPhotoField
              upload={upload}
              hasPhoto={value !== null}
              hasError={hasError}
              onPicked={replacePhoto}
            />
          )}
        </FormField>
      </ScrollBody>
      <Footer>
        <Button
          label={t(request ? 'documents.saveAndShare' : 'documents.save')}
          isLoading={saveDocuments.isPending || upload.status === 'pending'}
          onPress={submitDocuments}
        />
      </Footer>
    </>
  );
}
