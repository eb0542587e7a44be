import { normalizeMultilineText } from '@cinque/core';
import { skipToken, type Updater, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import * as z from 'zod';

import type { LocalImage } from '../../adapters/localFiles';
import { deleteDraft, getDraft, saveDraft } from '../../store/draftStore';
import { useSession } from '../session/useSession';
import { useTranslation } from '../useTranslation';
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

/** Holds what the composer shows. It survives leaving the thread, and its text also survives a restart. */
export function useMessageDraft(threadId: string): MessageDraft {
  const { t } = useTranslation();
  const { userId, adapters, queryClient } = useSession();
  const { queueMessages } = useMessageOutbox();
  const draftKey = `message:${threadId}`;
  const [text, setTextState] = useState(() => draftTextSchema.parse(getDraft(userId, draftKey)?.values.text));
  const imagesQueryKey = ['message-images', threadId];
  const { data: images = [] } = useQuery<LocalImage[]>({ queryKey: imagesQueryKey, queryFn: skipToken });

  function setImages(updater: Updater<LocalImage[] | undefined, LocalImage[]>): void {
    queryClient.setQueryData<LocalImage[]>(imagesQueryKey, updater);
  }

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
    addImage: (image) => setImages((current = []) => [...current, image]),
    removeImage: (image) => setImages((current = []) => current.filter(({ name }) => name !== image.name)),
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
