import { createTestUser, type TestUser } from '../factories/users';
import type { TestServer } from '../testServer';
import type { RequestInput } from './sendRequest';

export const ROLES = ['signedOut', 'stranger', 'member', 'owner'] as const;
type Role = (typeof ROLES)[number];
export type Statuses = [signedOut: number, stranger: number, member: number, owner: number];

/** The records that a group of rows acts on. A stranger is any other signed-in user. */
export interface Scenario {
  member: TestUser;
  owner: TestUser;
  /** Values for the path parameters that a row does not set. */
  params: Record<string, string | undefined>;
}

export type InputContext<Records> = Records & { server: TestServer; caller: TestUser };

/** `buildInput` returns a valid request, so that only the caller's role decides the status. */
export type RowDefinition<Records> = [
  endpoint: string,
  statuses: Statuses,
  buildInput?: (context: InputContext<Records>) => RequestInput | Promise<RequestInput>,
];

export interface AccessRow {
  /** `METHOD /path`, or `SOCKET event`, followed by the topic for a subscription. */
  endpoint: string;
  scenarioName: string;
  statuses: Statuses;
  buildRequest: (
    server: TestServer,
    role: Role,
  ) => Promise<{ token: string | undefined; input: RequestInput }>;
  /** Makes the next request use new records. The rows of a group share theirs until a write changes them. */
  discardScenario: (server: TestServer) => void;
}

export function defineRows<Records extends Scenario>(
  scenarioName: string,
  createScenario: (server: TestServer) => Promise<Records>,
  definitions: RowDefinition<Records>[],
): AccessRow[] {
  // Test files in one worker share this module, and each has its own server.
  const scenarios = new WeakMap<TestServer, Records & { stranger: TestUser }>();

  return definitions.map(([endpoint, statuses, buildInput]) => ({
    endpoint,
    scenarioName,
    statuses,
    async buildRequest(server, role) {
      const scenario = scenarios.get(server) ?? {
        ...(await createScenario(server)),
        stranger: await createTestUser(server),
      };
      scenarios.set(server, scenario);
      const caller = scenario[role === 'signedOut' ? 'owner' : role];
      const input = (await buildInput?.({ ...scenario, server, caller })) ?? {};
      const params = Object.entries({ ...scenario.params, ...input.params }).filter(([name]) =>
        endpoint.includes(`:${name}`),
      );
      return {
        token: role === 'signedOut' ? undefined : caller.token,
        input: { ...input, params: Object.fromEntries(params) },
      };
    },
    discardScenario: (server) => scenarios.delete(server),
  }));
}
