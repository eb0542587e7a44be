import { normalizeMultilineText } from '@cinque/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import type { LocalImage } from '../../adapters/localFiles';
import { deleteDraft, getDraft, saveDraft } from '../../store/draftStore';
import { useSession } from '../session/useSession';
import { useMessageOutbox } from './useUnsentMessages';

const draftTextSchema = z.string().catch('');

interface MessageDraft {
  text: string;
  images: LocalImage[];
  setText: (text: string) => void;
  addImage: (image: LocalImage) => void;
  removeImage: (image: LocalImage) => void;
  /** Moves the draft to the outbox. */
  sendDraft: () => void;
}

/** Holds what the composer shows. The text survives leaving the thread and a restart. */
export function useMessageDraft(threadId: string): MessageDraft {
  const { t } = useTranslation();
  const { userId, adapters } = useSession();
  const { queueMessages } = useMessageOutbox();
  const draftKey = `message:${threadId}`;
  const [text, setTextState] = useState(() => draftTextSchema.parse(getDraft(userId, draftKey)?.values.text));
  const [images, setImages] = useState<LocalImage[]>([]);

  function setText(nextText: string): void {
    setTextState(nextText);
    if (nextText === '') {
      deleteDraft(userId, draftKey);
    } else {
      saveDraft(userId, draftKey, { values: { text: nextText }, isSensitive: false });
    }
  }

  return {
    text,
    images,
    setText,
    addImage: (image) => setImages((current) => [...current, image]),
    removeImage: (image) => setImages((current) => current.filter((candidate) => candidate !== image)),
    sendDraft() {
      setText('');
      setImages([]);
      queueMessages(threadId, normalizeMultilineText(text), images).catch(() => {
        setText(text);
        setImages(images);
        adapters.toast.showToast({ text: t('chat.storageFailed') });
      });
    },
  };
}
