import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/services/createDeviceServices';

const { apiUrl } = Constants.expoConfig?.extra as { apiUrl: string };
const services = createDeviceServices({ apiUrl });

registerRootComponent(() => createElement(App, { services }));
