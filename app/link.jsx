export { SystemLinkScreen as default } from '../components/deferred';
