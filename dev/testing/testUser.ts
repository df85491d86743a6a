import type { CreateGroupRequest } from '@tallygrove/core/api/groupSchemas';
import type { GroupData, MutationResponse, SyncPage } from '@tallygrove/core/api/syncSchemas';
import type { User } from '@tallygrove/core/api/userSchemas';
import {
  applySyncPage,
  type ConfirmedState,
  createEmptyState,
} from '@tallygrove/core/sync/applySyncPage';
import type { Mutation } from '@tallygrove/core/sync/mutations';
import { toHttpRequest } from '@tallygrove/core/sync/toHttpRequest';
import type { TestContentOptions } from '@tallygrove/core/testing/factories';
import { type AxiosInstance, type AxiosResponse, create as createAxios } from 'axios';
import { uuidv7 } from 'uuidv7';
import type { AccountControl, TestAccountOptions } from './testControl.ts';
import { buildCreation } from './testMutations.ts';

export interface TestGroup {
  groupId: string;
  /** The creator, then `members`, then the placeholders. */
  personIds: string[];
}

interface TestGroupOptions extends Partial<
  Omit<CreateGroupRequest, 'id' | 'creatorId' | 'people'>
> {
  members?: TestUser[];
  placeholderNames?: string[];
}

/** A signed-in API client. */
export interface TestUser {
  user: User;
  token: string;
  /** Resolves for every status. */
  http: AxiosInstance;
  /** Resolves for every status. */
  sendMutation(mutation: Mutation, mutationId?: string): Promise<AxiosResponse>;
  /** Throws unless the server accepts the mutation. */
  mutate(mutation: Mutation): Promise<MutationResponse>;
  createGroup(options?: TestGroupOptions): Promise<TestGroup>;
  /** By default the creator pays 10.00 USD for everyone. Returns the expense id. */
  addExpense(group: TestGroup, options?: TestContentOptions): Promise<string>;
  /** Fetches everything that the user can see. */
  fetchState(): Promise<ConfirmedState>;
  fetchGroup(groupId: string): Promise<GroupData>;
}

export function generateTestEmail(): string {
  return `user-${uuidv7().slice(-10)}@example.com`;
}

function getSuccessData<Data>({ status, data, config }: AxiosResponse<Data>): Data {
  if (status !== 200)
    throw new Error(`${config.method} ${config.url} returned ${status}: ${JSON.stringify(data)}`);
  return data;
}

export async function createTestUser(
  control: AccountControl,
  options: TestAccountOptions = {},
): Promise<TestUser> {
  const { apiUrl, user, token } = await control.createAccount(options);
  const http = createAxios({
    baseURL: apiUrl,
    headers: { Authorization: `Bearer ${token}` },
    validateStatus: () => true,
  });

  const sendMutation: TestUser['sendMutation'] = (mutation, mutationId = uuidv7()) =>
    http.request({ ...toHttpRequest(mutation), headers: { 'Idempotency-Key': mutationId } });
  const mutate: TestUser['mutate'] = async (mutation) =>
    getSuccessData(await sendMutation(mutation));

  async function createGroup({
    members = [],
    placeholderNames = [],
    ...settings
  }: TestGroupOptions = {}): Promise<TestGroup> {
    const groupId = uuidv7();
    const creatorId = uuidv7();
    const personIds = [creatorId];
    await mutate({
      type: 'createGroup',
      group: {
        id: groupId,
        creatorId,
        name: 'Flat',
        type: 'home',
        defaultCurrency: 'USD',
        isPrivatePair: false,
        people: [],
        ...settings,
      },
    });
    for (const member of members)
      personIds.push(await control.addMember(groupId, user.id, member.user.id));
    for (const name of placeholderNames) {
      const id = uuidv7();
      await mutate({
        type: 'addPerson',
        groupId,
        person: { id, name, contactId: id, userId: null, email: null },
      });
      personIds.push(id);
    }
    return { groupId, personIds };
  }

  async function addExpense(
    group: TestGroup,
    contentOptions?: TestContentOptions,
  ): Promise<string> {
    const creation = buildCreation(group, contentOptions);
    await mutate(creation);
    return creation.id;
  }

  async function fetchState(state = createEmptyState(user)): Promise<ConfirmedState> {
    const page = getSuccessData(
      await http.get<SyncPage>('/sync', { params: { since: state.cursor } }),
    );
    const nextState = applySyncPage(state, page);
    return page.hasMore ? fetchState(nextState) : nextState;
  }

  async function fetchGroup(groupId: string): Promise<GroupData> {
    const data = (await fetchState()).groups.get(groupId);
    if (!data) throw new Error(`${user.name} cannot see groupId (${groupId})`);
    return data;
  }

  return {
    user,
    token,
    http,
    sendMutation,
    mutate,
    createGroup,
    addExpense,
    fetchState,
    fetchGroup,
  };
}
