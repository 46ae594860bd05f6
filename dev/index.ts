import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { getDevApiUrl } from './apiUrl';
import { createPreviewServices } from './previewServices';

const apiUrl = getDevApiUrl();
const services = Platform.OS === 'web' ? createPreviewServices({ apiUrl }) : createDeviceServices({ apiUrl });

registerRootComponent(() => createElement(App, { services }));
