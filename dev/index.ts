import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { getDevApiUrl } from './apiUrl';
import { createPreviewServices } from './previewServices';
import { createDevSpeechRecognizer } from './speechRecognizer';

const apiUrl = getDevApiUrl();
const services =
  Platform.OS === 'web'
    ? createPreviewServices({ apiUrl })
    : createDeviceServices({ apiUrl, speechRecognizer: createDevSpeechRecognizer() });

registerRootComponent(() => createElement(App, { services }));
