import { useEffect } from 'react';

import { useSessionStore } from '../store/sessionStore';
import { useSession } from './session/useSession';
import { type Disclosure, useDisclosure } from './useDisclosure';

/** The sheets that were open when the server ended a session, as `<userId>:<sheetKey>`. */
const interruptedSheetIds = new Set<string>();

/** `useDisclosure` for a sheet with a draft form: it reopens after a 401. `sheetKey` is unique to the caller and its record. */
export function useFormSheet(sheetKey: string): Disclosure {
  const sheetId = `${useSession().userId}:${sheetKey}`;
  const { open, close, props } = useDisclosure();

  useEffect(() => {
    if (interruptedSheetIds.delete(sheetId)) {
      open();
    }
  }, [sheetId, open]);

  useEffect(() => {
    if (!props.isOpen) {
      return;
    }
    return useSessionStore.subscribe(({ hasExpired }) => {
      if (hasExpired) {
        interruptedSheetIds.add(sheetId);
      }
    });
  }, [sheetId, props.isOpen]);

  return { open, close, props };
}
