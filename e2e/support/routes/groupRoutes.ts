import {
  createNewPerson,
  fetchInviteCode,
  inviteByEmail,
  requestJoin,
  requestRemoval,
} from '@tallygrove/dev/testing/memberRequests';
import { generateTestEmail } from '@tallygrove/dev/testing/testUser';
import { uuidv7 } from 'uuidv7';
import { buildPhotoRequest, GROUP_SETTINGS } from './requestBodies.ts';
import type { RouteRequest, RouteTable, Scenario } from './routeTypes.ts';

function buildGroupRequest({ groupId }: Scenario, body?: object): RouteRequest {
  return { params: { id: groupId }, body };
}

function buildPersonRequest({ groupId, placeholderId }: Scenario, body?: object): RouteRequest {
  return { params: { id: groupId, personId: placeholderId }, body };
}

async function claimPlaceholder({ server, creator, groupId, placeholderId }: Scenario) {
  await requestJoin(
    await server.createUser(),
    await fetchInviteCode(creator, groupId),
    placeholderId,
  );
}

async function prepareJoin({ creator, groupId, placeholderId }: Scenario): Promise<RouteRequest> {
  return { body: { code: await fetchInviteCode(creator, groupId), personId: placeholderId } };
}

async function prepareInvitation({ creator, caller }: Scenario): Promise<RouteRequest> {
  await inviteByEmail(creator, (await creator.createGroup()).groupId, caller.user.email);
  return { params: { id: (await caller.fetchState()).account.invitations[0].id } };
}

/** The routes for groups, their members and invitations. */
export const GROUP_ROUTES: RouteTable = {
  'POST /groups': {
    access: 'user',
    prepare: () => ({
      body: {
        ...GROUP_SETTINGS,
        id: uuidv7(),
        creatorId: uuidv7(),
        isPrivatePair: false,
        people: [createNewPerson({ email: generateTestEmail() })],
      },
    }),
  },
  'PATCH /groups/:id': {
    access: 'creator',
    prepare: (scenario) => buildGroupRequest(scenario, GROUP_SETTINGS),
  },
  'DELETE /groups/:id': { access: 'creator', prepare: buildGroupRequest },
  'POST /groups/:id/restore': {
    access: 'creator',
    async prepare(scenario) {
      await scenario.creator.mutate({ type: 'deleteGroup', groupId: scenario.groupId });
      return buildGroupRequest(scenario);
    },
  },
  'PUT /groups/:id/default-split': {
    access: 'member',
    prepare(scenario) {
      const shares = scenario.personIds.map((personId) => ({ personId, value: 2 }));
      return buildGroupRequest(scenario, { defaultSplit: { splitMode: 'shares', shares } });
    },
  },
  'PUT /groups/:id/cover': {
    access: 'creator',
    prepare: async (scenario) => ({
      ...buildGroupRequest(scenario),
      ...(await buildPhotoRequest()),
    }),
  },
  'DELETE /groups/:id/cover': { access: 'creator', prepare: buildGroupRequest },
  'PUT /groups/:id/creator': {
    access: 'creator',
    async prepare(scenario) {
      await claimPlaceholder(scenario);
      return buildGroupRequest(scenario, { personId: scenario.placeholderId });
    },
  },
  'POST /groups/:id/people': {
    access: 'member',
    prepare: (scenario) => buildGroupRequest(scenario, createNewPerson()),
  },
  'PATCH /groups/:id/people/:personId': {
    access: 'member',
    prepare: (scenario) => buildPersonRequest(scenario, { name: 'Ben' }),
  },
  'DELETE /groups/:id/people/:personId': { access: 'creator', prepare: buildPersonRequest },
  'POST /groups/:id/people/:personId/restore': {
    access: 'member',
    async prepare(scenario) {
      await requestRemoval(scenario.creator, scenario.groupId, scenario.placeholderId);
      return buildPersonRequest(scenario);
    },
  },
  'DELETE /groups/:id/people/:personId/claim': {
    access: 'creator',
    async prepare(scenario) {
      await claimPlaceholder(scenario);
      return buildPersonRequest(scenario);
    },
  },
  'POST /groups/:id/people/:personId/invitation': {
    access: 'member',
    prepare: (scenario) => buildPersonRequest(scenario, { email: generateTestEmail() }),
  },
  'POST /groups/:id/invite-code': {
    access: 'member',
    prepare: (scenario) => buildGroupRequest(scenario, { personId: scenario.placeholderId }),
  },
  'POST /groups/:id/invite-code/reset': {
    access: 'creator',
    prepare: (scenario) => buildGroupRequest(scenario, { personId: scenario.placeholderId }),
  },
  'GET /groups/:id/invite-status': { access: 'member', prepare: buildGroupRequest },
  'POST /invite-codes/preview': {
    access: 'user',
    prepare: async ({ creator, groupId }) => ({
      body: { code: await fetchInviteCode(creator, groupId) },
    }),
  },
  'POST /invite-codes/join': { access: 'user', prepare: prepareJoin },
  'POST /invitations/:id/accept': { access: 'user', prepare: prepareInvitation },
  'DELETE /invitations/:id': { access: 'user', prepare: prepareInvitation },
};
