export { default } from '../components/Onboarding/SubscriptionGate';
