import '@stowgate/mobile/src/styles/browser.css';

import { App } from '@stowgate/mobile/src/app/App';
import { createAppServices } from '@stowgate/mobile/src/services/appServices';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

// An exported build is served by its front under the name localhost, so calls cross origins as they do in production.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? `http://127.0.0.1:${location.port}/api`;
const services = createAppServices({ serverUrl });

registerRootComponent(() => createElement(App, { services }));
