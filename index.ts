import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { deviceComponents } from './src/components/native/deviceComponents';
import { createDeviceServices } from './src/utils/services/device/createDeviceServices';

const services = createDeviceServices();

preventAutoHideAsync().catch(services.logError);
registerRootComponent(() => createElement(App, { services, nativeComponents: deviceComponents }));
