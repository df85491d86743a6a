import type { Dependencies } from '../dependencies.ts';
import type { App } from '../http/appTypes.ts';

export function registerImageRoutes(_app: App, _dependencies: Dependencies): void {}
