const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { register } = require('tsx/esm/api');

const typescript = register({ namespace: 'phone-tests' });

/** The server and the Firebase SDK need real sockets, so they are loaded out here and lent to the sandbox. */
module.exports = class EmulatorEnvironment extends ReactNativeEnvironment {
    async setup() {
        await super.setup();
        const outside = await typescript.import('./outside.ts', __filename);
        this.global.outside = { ...outside, stack: () => (this.stack ??= outside.startTestStack()) };
    }

    async teardown() {
        await (await this.stack)?.stop();
        await super.teardown();
    }
};
