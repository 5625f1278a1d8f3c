export { GuestsScreen as default } from '../../components/deferred';
