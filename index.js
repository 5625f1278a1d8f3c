import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createDeviceSockets } from './features/tablet-link/createDeviceSockets';
import Root from './Root';
import { createPushService } from './services/pushService';
import { createSubscriptionService } from './services/subscriptionService';

const services = {
    subscription: createSubscriptionService(),
    push: createPushService(),
    sockets: createDeviceSockets(),
};

registerRootComponent(() => <Root services={services} />);
