export { SmartHeatScreen as default } from '../../components/deferred';
