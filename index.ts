import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { deviceServices } from './src/services/deviceServices';

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services: deviceServices }));
