import type { Dependencies } from '../dependencies.ts';
import type { App } from '../http/appTypes.ts';

export function registerSupportRoutes(_app: App, _dependencies: Dependencies): void {}
