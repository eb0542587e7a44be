import type { SystemSettingsAdapter } from '@cinque/mobile/adapters/systemSettings';
import { SwitchRow } from '@cinque/mobile/components/ui/SwitchRow';
import type { ReactNode } from 'react';

import { PERMISSION_NAMES, usePermissionStore } from '../permissions';
import { showSystemSheet } from '../systemLayers';

function PermissionSwitches(): ReactNode {
  const permissions = usePermissionStore();
  return PERMISSION_NAMES.map((name) => (
    <SwitchRow
      key={name}
      label={`Allow ${name}`}
      value={permissions[name] === 'granted'}
      onChange={(isGranted) => usePermissionStore.setState({ [name]: isGranted ? 'granted' : 'denied' })}
    />
  ));
}

export const fakeSystemSettings: SystemSettingsAdapter = {
  async openSettings() {
    await showSystemSheet('Phone settings', () => <PermissionSwitches />);
    // AppState reports this event as a return to the foreground.
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  },
};
