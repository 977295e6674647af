import { App } from '@/app/App';
import { createDeviceServices } from '@/app/deviceServices';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createPreviewServices } from './previewServices';

const services = Platform.OS === 'web' ? createPreviewServices() : createDeviceServices();

registerRootComponent(() => <App services={services} />);
