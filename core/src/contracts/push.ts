import * as z from 'zod';

export const PUSH_KINDS = ['invite', 'tournament', 'message'] as const;
/** Selects the toggle that the server checks, and the Android channel. */
export type PushKind = (typeof PUSH_KINDS)[number];

/** Whether the user accepts pushes of each kind. */
export type PushPreferences = Record<PushKind, boolean>;

/** An omitted kind keeps its value, so concurrent changes to two toggles do not overwrite each other. */
export const pushPreferenceChangesSchema = z.partialRecord(z.enum(PUSH_KINDS), z.boolean());

export const pushDeviceSchema = z.discriminatedUnion('gateway', [
  // A token of a development-signed iOS build is valid only at the sandbox gateway.
  z.object({ gateway: z.enum(['apns', 'apns_sandbox']), token: z.hex().min(32).max(400).toLowerCase() }),
  z.object({ gateway: z.literal('fcm'), token: z.string().regex(/^[\w:.-]{32,1024}$/) }),
]);
export type PushDevice = z.infer<typeof pushDeviceSchema>;
export type PushGatewayName = PushDevice['gateway'];
