import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { deviceComponents } from './src/components/native/deviceComponents';
import { registerAndroidWidgets } from './src/components/widgets/registerAndroidWidgets';
import { createDeviceServices } from './src/utils/services/device/createDeviceServices';
import { defineNewsTask } from './src/utils/services/device/defineNewsTask';

const services = createDeviceServices();

// The system runs these two without <App>, so they are registered at module scope.
defineNewsTask(services);
registerAndroidWidgets(services);

preventAutoHideAsync().catch(services.logError);
registerRootComponent(() => createElement(App, { services, nativeComponents: deviceComponents }));
