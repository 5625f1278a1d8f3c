export { AccountScreen as default } from '../../../components/deferred';
