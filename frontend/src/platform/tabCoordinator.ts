import type { TabCoordinator } from '../services';
import { createSingleTabCoordinator } from './createSingleTabCoordinator';

/** A phone runs one copy of the app. */
export const tabCoordinator: TabCoordinator = createSingleTabCoordinator();
