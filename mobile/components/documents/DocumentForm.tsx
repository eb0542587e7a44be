import {
  DOCUMENT_TYPES,
  documentFieldsSchema,
  type DocumentRequest,
  idSchema,
  type IdentityDocuments,
} from '@cinque/core';
import { type ReactNode, useRef } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import type { TextInput } from 'react-native';
import * as z from 'zod';

import type { LocalImage } from '../../adapters/localFiles';
import { useSaveDocuments } from '../../hooks/documents/useDocuments';
import { useUpload } from '../../hooks/media/useUpload';
import { useAdapters } from '../../hooks/useAdapters';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useTranslation } from '../../hooks/useTranslation';
import { i18n } from '../../locales/i18n';
import { navigateBack } from '../../utils/navigation';
import { Button } from '../ui/Button';
import { Chip, ChipGroup } from '../ui/Chip';
import { FormField } from '../ui/Field';
import { Footer } from '../ui/Footer';
import { Notice } from '../ui/Notice';
import { ScrollBody } from '../ui/ScrollBody';
import { TextField } from '../ui/TextField';
import { DocumentPhotoField } from './DocumentPhotoField';
import { DOCUMENT_TYPE_ICONS } from './documentTypeIcons';

const formSchema = documentFieldsSchema.extend({
  imageKey: idSchema.nullable().pipe(z.string({ error: () => i18n.t('documents.photoRequired') })),
});

type FormControl = Control<z.input<typeof formSchema>, unknown, z.output<typeof formSchema>>;

// These keep the values out of the keyboard's dictionary and the system's autofill store.
const SENSITIVE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  spellCheck: false,
  autoComplete: 'off',
  importantForAutofill: 'no',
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
  const documentType = useWatch({ control, name: 'documentType' });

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
        <DocumentTypeField control={control} />
        <FormField isLabelHidden control={control} name="imageKey" label={t('documents.photo')}>
          {({ value }) => (
            <DocumentPhotoField
              documentType={documentType}
              upload={upload}
              hasPhoto={value !== null}
              onPicked={replacePhoto}
            />
          )}
        </FormField>
        <IdentifierFields control={control} />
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

function DocumentTypeField({ control }: { control: FormControl }): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField isLabelHidden control={control} name="documentType" label={t('documents.type')}>
      {({ value, onChange, label }) => (
        <ChipGroup role="radiogroup" label={label}>
          {DOCUMENT_TYPES.map((documentType) => (
            <Chip
              key={documentType}
              role="radio"
              icon={DOCUMENT_TYPE_ICONS[documentType]}
              label={t(`documents.types.${documentType}`)}
              isSelected={documentType === value}
              onPress={() => onChange(documentType)}
            />
          ))}
        </ChipGroup>
      )}
    </FormField>
  );
}

function IdentifierFields({ control }: { control: FormControl }): ReactNode {
  const { t } = useTranslation();
  const taxCodeRef = useRef<TextInput>(null);

  return (
    <>
      <FormField control={control} name="documentNumber" label={t('documents.number')}>
        {(field) => (
          <TextField
            {...field}
            {...SENSITIVE_INPUT_PROPS}
            icon="barcode-outline"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => taxCodeRef.current?.focus()}
          />
        )}
      </FormField>
      <FormField
        control={control}
        name="taxCode"
        label={t('documents.taxCode')}
        hint={t('documents.taxCodeHint')}
      >
        {(field) => (
          <TextField
            {...field}
            {...SENSITIVE_INPUT_PROPS}
            ref={taxCodeRef}
            icon="finger-print"
            returnKeyType="done"
          />
        )}
      </FormField>
    </>
  );
}
