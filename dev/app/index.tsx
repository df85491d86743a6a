import { App } from '@tallygrove/frontend/src/App';
import { createDeviceServices } from '@tallygrove/frontend/src/platform/createDeviceServices';
import { enableOfflineLaunch } from '@tallygrove/frontend/src/platform/enableOfflineLaunch';
import { registerRootComponent } from 'expo';
import { createFakeBilling } from './createFakeBilling';
import { getDevApiUrl } from './getDevApiUrl';

const deviceServices = createDeviceServices(getDevApiUrl());
const services = { ...deviceServices, billing: createFakeBilling(deviceServices.keyValueStore) };

// Expo's dev server has no service worker.
if (!__DEV__) enableOfflineLaunch();
registerRootComponent(() => <App services={services} />);
