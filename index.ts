import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDeviceServices } from './src/adapters/createDeviceServices';
import { App } from './src/App';

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
