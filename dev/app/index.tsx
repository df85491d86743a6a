import { App } from '@tallygrove/frontend/src/App';
import { createDeviceServices } from '@tallygrove/frontend/src/platform/createDeviceServices';
import { registerRootComponent } from 'expo';
import { createFakeBilling } from './createFakeBilling';
import { getDevApiUrl } from './getDevApiUrl';

const deviceServices = createDeviceServices(getDevApiUrl());
const services = { ...deviceServices, billing: createFakeBilling(deviceServices.keyValueStore) };

registerRootComponent(() => <App services={services} />);
