import { handleError } from '@tallygrove/backend/http/handleError';
import type { User } from '@tallygrove/core/api/userSchemas';
import { DomainError } from '@tallygrove/core/errors';
import { createTestUserProfile } from '@tallygrove/core/testing/createTestUserProfile';
import fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { uuidv7 } from 'uuidv7';
import type { AccountControl, TestAccountOptions } from '../testing/testControl.ts';
import { createTestUser, type TestUser } from '../testing/testUser.ts';
import { createInMemoryDatabase } from './createInMemoryDatabase.ts';
import { registerInMemoryRoutes } from './registerInMemoryRoutes.ts';

interface InMemoryServer {
  url: string;
  createUser(options?: TestAccountOptions): Promise<TestUser>;
  close(): Promise<void>;
}

/** Starts a stand-in for the backend's sync, expense and comment routes. A user's token is their id. */
export async function startInMemoryServer(): Promise<InMemoryServer> {
  const database = createInMemoryDatabase();
  const usersById = new Map<string | undefined, User>();

  function getUser(userId: string | undefined): User {
    const user = usersById.get(userId);
    if (!user) throw new DomainError('unauthenticated', 'a valid session token is required');
    return user;
  }

  const app = fastify().withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(handleError);
  registerInMemoryRoutes(app, database, ({ headers }) =>
    getUser(headers.authorization?.replace('Bearer ', '')),
  );
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  const control: AccountControl = {
    async createAccount(options) {
      const user = createTestUserProfile({ id: uuidv7(), ...options });
      usersById.set(user.id, user);
      return { apiUrl: url, user, token: user.id };
    },
    async addMember(groupId, inviterUserId, userId) {
      const id = uuidv7();
      const person = { id, contactId: id, userId, name: getUser(userId).name, email: null };
      database.runMutation(getUser(inviterUserId), id, { type: 'addPerson', groupId, person });
      return id;
    },
  };
  return {
    url,
    createUser: (options) => createTestUser(control, options),
    close: () => app.close(),
  };
}
