import './src/styles/browser.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/app/App';
import { readAppSettings } from './src/config/appSettings';
import { createAppServices } from './src/services/appServices';

const services = createAppServices(readAppSettings());

registerRootComponent(() => createElement(App, { services }));
