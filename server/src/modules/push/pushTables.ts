import type { PushGatewayName, PushKind } from '@cinque/core';

export interface PushTables {
  /** Deleted with its session, so a phone that signed out receives nothing. */
  pushDevices: { sessionId: string; gateway: PushGatewayName; token: string };
  /** A kind without a row is enabled. */
  pushPreferences: { userId: string; kind: PushKind; isEnabled: boolean };
}
