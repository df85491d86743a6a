import { ACCOUNT_ROUTES } from './accountRoutes.ts';
import { EXPENSE_ROUTES } from './expenseRoutes.ts';
import { GROUP_ROUTES } from './groupRoutes.ts';
import type { RouteTable } from './routeTypes.ts';

/** Every route of the API. The authorization, bad input and secrets suites run on each entry. */
export const ROUTE_TABLE: RouteTable = { ...ACCOUNT_ROUTES, ...GROUP_ROUTES, ...EXPENSE_ROUTES };
