import Constants, { ExecutionEnvironment } from 'expo-constants';
import { createSocketAdapter } from './socketAdapter.js';

/** Returns the tablet link's sockets, or null in Expo Go, which lacks their native modules. */
export function createDeviceSockets() {
    if (Constants.executionEnvironment === ExecutionEnvironment.StoreClient) {
        return null;
    }
    // Required here because react-native-tcp-socket throws on import when its native module is absent.
    return createSocketAdapter({ tcp: require('react-native-tcp-socket'), udp: require('react-native-udp') });
}
