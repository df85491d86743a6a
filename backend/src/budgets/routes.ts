import type { Dependencies } from '../dependencies.ts';
import type { App } from '../http/appTypes.ts';

export function registerBudgetRoutes(_app: App, _dependencies: Dependencies): void {}
