import type { TestServer } from '@tallygrove/dev/testing/startTestServer';
import type { TestGroup, TestUser } from '@tallygrove/dev/testing/testUser';

export type Role = 'anonymous' | 'nonMember' | 'removedMember' | 'member' | 'creator';

/** The least that a caller must be. No session satisfies `secret`. */
export type Access = 'public' | 'user' | 'member' | 'creator' | 'secret';

/** A group whose `personIds` are the creator and a placeholder, and the user who calls the route. */
export interface Scenario extends TestGroup {
  server: TestServer;
  creator: TestUser;
  caller: TestUser;
  /** The caller if they are a current member, or else the creator. */
  member: TestUser;
  placeholderId: string;
}

export interface RouteRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  /** Set when `body` is not JSON. */
  contentType?: string;
}

interface RouteCase {
  access: Access;
  requiresPro?: true;
  /** Arranges what the route needs, and returns a request that succeeds for an authorized caller. */
  prepare?(scenario: Scenario): RouteRequest | Promise<RouteRequest>;
}

/** Keyed by method and path pattern, such as `GET /sync`. */
export type RouteTable = Record<string, RouteCase>;
