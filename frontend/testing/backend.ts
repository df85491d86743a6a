import type { TestAccountOptions, TestControl } from '@tallygrove/dev/testing/testControl';
import { createTestUser, type TestUser } from '@tallygrove/dev/testing/testUser';
import { create as createAxios } from 'axios';

const controlClient = createAxios({ baseURL: process.env.TEST_CONTROL_URL });

function createRemoteMethod(method: keyof TestControl) {
  return async (...methodArguments: unknown[]) =>
    (await controlClient.post(method, methodArguments)).data.result;
}

export const control: TestControl = {
  createAccount: createRemoteMethod('createAccount'),
  addMember: createRemoteMethod('addMember'),
  saveFxRates: createRemoteMethod('saveFxRates'),
  listMail: createRemoteMethod('listMail'),
  listPushEvents: createRemoteMethod('listPushEvents'),
  listDeviceTokens: createRemoteMethod('listDeviceTokens'),
};

export function createUser(options?: TestAccountOptions): Promise<TestUser> {
  return createTestUser(control, options);
}
