export { ActivityScreen as default } from '../../components/deferred';
