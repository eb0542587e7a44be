import { useMemo, useState } from 'react';

export interface DisclosureProps {
  isOpen: boolean;
  onClose: () => void;
}

export interface Disclosure {
  open: () => void;
  close: () => void;
  props: DisclosureProps;
}

/** Holds whether a sheet or dialog is open. Spread `props` into it. */
export function useDisclosure(): Disclosure {
  const [isOpen, setIsOpen] = useState(false);
  const actions = useMemo(() => ({ open: () => setIsOpen(true), close: () => setIsOpen(false) }), []);
  return { ...actions, props: { isOpen, onClose: actions.close } };
}
