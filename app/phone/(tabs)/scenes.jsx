export { ScenesScreen as default } from '../../../components/deferred';
