import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/services/createDeviceServices';
import { createDeviceSpeechRecognizer } from './src/services/deviceSpeechRecognizer';

const { apiUrl } = Constants.expoConfig?.extra as { apiUrl: string };
const services = createDeviceServices({ apiUrl, speechRecognizer: createDeviceSpeechRecognizer() });

registerRootComponent(() => createElement(App, { services }));
