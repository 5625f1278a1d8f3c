export { startAquaConnectSimulator } from './aquaConnect.js';
export { startRs485Simulator } from './rs485.js';
