import { registerRootComponent } from 'expo';

import { App } from './App';
import { createNativeServices } from './src/services/native/createNativeServices';

const services = createNativeServices(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => <App services={services} />);
