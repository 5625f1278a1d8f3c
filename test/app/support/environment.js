import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { startStandInServer } from '../../standIn/index.js';

/** Runs the stand-in server outside Jest's sandbox, where fake timers and React Native's mocks do not reach it. */
export default class StandInEnvironment extends ReactNativeEnvironment {
    async setup() {
        await super.setup();
        this.global.startStandInServer = startStandInServer;
    }
}
