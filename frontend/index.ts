import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createDeviceServices } from './src/platform/createDeviceServices';
import { enableOfflineLaunch } from './src/platform/enableOfflineLaunch';
import { getApiUrl } from './src/platform/getApiUrl';

const services = createDeviceServices(getApiUrl());

enableOfflineLaunch();
registerRootComponent(() => createElement(App, { services }));
