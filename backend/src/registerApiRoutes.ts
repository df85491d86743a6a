import { registerActivityRoutes } from './activity/routes.ts';
import { authenticateRequest } from './auth/authenticateRequest.ts';
import { registerAuthRoutes } from './auth/routes.ts';
import { registerBackupRoutes } from './backup/routes.ts';
import { assertPro } from './billing/assertPro.ts';
import { registerBillingRoutes } from './billing/routes.ts';
import { registerBudgetRoutes } from './budgets/routes.ts';
import { registerCommentRoutes } from './comments/routes.ts';
import { registerCsvRoutes } from './csv/routes.ts';
import type { Dependencies } from './dependencies.ts';
import { registerExpenseRoutes } from './expenses/routes.ts';
import { registerFxRoutes } from './fx/routes.ts';
import { registerGroupRoutes } from './groups/routes.ts';
import type { App } from './http/appTypes.ts';
import { registerServerInfoRoutes } from './http/serverInfoRoutes.ts';
import { registerImageRoutes } from './images/routes.ts';
import { registerInvitationRoutes } from './invitations/routes.ts';
import { registerLiveRoutes } from './live/routes.ts';
import { registerPaymentRoutes } from './payments/routes.ts';
import { registerPushRoutes } from './push/routes.ts';
import { registerReceiptRoutes } from './receipts/routes.ts';
import { registerRecurringRoutes } from './recurring/routes.ts';
import { registerSupportRoutes } from './support/routes.ts';
import { registerSyncRoutes } from './sync/routes.ts';
import { registerUserRoutes } from './users/routes.ts';

type RouteRegistrar = (app: App, dependencies: Dependencies) => void | Promise<void>;

const ROUTE_REGISTRARS: RouteRegistrar[] = [
  registerActivityRoutes,
  registerAuthRoutes,
  registerBackupRoutes,
  registerBillingRoutes,
  registerBudgetRoutes,
  registerCommentRoutes,
  registerCsvRoutes,
  registerExpenseRoutes,
  registerFxRoutes,
  registerGroupRoutes,
  registerImageRoutes,
  registerInvitationRoutes,
  registerLiveRoutes,
  registerPaymentRoutes,
  registerPushRoutes,
  registerReceiptRoutes,
  registerRecurringRoutes,
  registerServerInfoRoutes,
  registerSupportRoutes,
  registerSyncRoutes,
  registerUserRoutes,
];

export async function registerApiRoutes(api: App, dependencies: Dependencies): Promise<void> {
  api.decorateRequest('session');
  api.addHook('onRequest', async (request, reply) => {
    // iOS would otherwise keep responses in its URL cache after sign-out.
    reply.header('Cache-Control', 'no-store');
    const { isPublic, requiresPro } = request.routeOptions.config;
    if (isPublic) return;
    request.session = await authenticateRequest(dependencies, request);
    if (requiresPro) await assertPro(dependencies.db, request.session.userId);
  });

  // Each feature is its own plugin, so its body parsers and hooks apply to its routes only.
  for (const registerRoutes of ROUTE_REGISTRARS) {
    await api.register(async (scope: App) => registerRoutes(scope, dependencies));
  }
}
