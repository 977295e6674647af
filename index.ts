import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './app/App';
import { createDeviceServices } from './app/deviceServices';

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
