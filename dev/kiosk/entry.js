import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Root from '../../Root';
import { createLocalPushService } from './localPushService';
import { localSubscriptionService } from './localSubscriptionService';

const services = { subscription: localSubscriptionService, push: createLocalPushService() };

registerRootComponent(() => <Root services={services} />);
