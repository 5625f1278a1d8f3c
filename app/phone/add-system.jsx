export { AddSystemScreen as default } from '../../components/deferred';
