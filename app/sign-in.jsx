export { SignInScreen as default } from '../components/deferred';
