import { Button } from '@cinque/mobile/components/ui/Button';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { showSystemSheet } from './systemLayers';

export const PERMISSION_NAMES = ['location', 'camera', 'photos', 'notifications'] as const;
type PermissionName = (typeof PERMISSION_NAMES)[number];

/** The answers given to the fake permission prompts. A permission that was never asked for is absent. */
export const usePermissionStore = create<Partial<Record<PermissionName, 'granted' | 'denied'>>>()(
  persist(() => ({}), { name: 'permissions' }),
);

/** Prompts once, as a phone does, and resolves with whether the permission is granted. */
export async function requestPermission(name: PermissionName): Promise<boolean> {
  if (usePermissionStore.getState()[name] === undefined) {
    const isGranted = await showSystemSheet<boolean>(`Allow Cinque to use ${name}?`, (onClose) => (
      <>
        <Button variant="inverse" label="Allow" onPress={() => onClose(true)} />
        <Button variant="secondary" label="Don't allow" onPress={() => onClose(false)} />
      </>
    ));
    usePermissionStore.setState({ [name]: isGranted ? 'granted' : 'denied' });
  }
  return usePermissionStore.getState()[name] === 'granted';
}
