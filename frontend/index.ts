import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createDeviceServices } from './src/platform/createDeviceServices';
import { getApiUrl } from './src/platform/getApiUrl';

const services = createDeviceServices(getApiUrl());

registerRootComponent(() => createElement(App, { services }));
