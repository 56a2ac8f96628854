const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const loading = import('tsx/esm/api').then(({ register }) => register()).then(() => import('./outside.ts'));

/** The server and the Firebase SDK need real sockets, so they are loaded out here and lent to the sandbox. */
module.exports = class EmulatorEnvironment extends ReactNativeEnvironment {
    async setup() {
        await super.setup();
        const outside = await loading;
        this.global.outside = { ...outside, stack: () => (this.stack ??= outside.startTestStack()) };
    }

    async teardown() {
        await (await this.stack)?.stop();
        await super.teardown();
    }
};
