const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { JSDOM } = require('jsdom');
const tsx = require('tsx/cjs/api');

const { createEmulatorPos, getAdminFirestore } = tsx.require(
  '../support/emulatorPos',
  module.filename,
);

/** Hands the tests what the React Native preset replaces or cannot load: HTTP and the Admin SDK. */
module.exports = class AcceptanceEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // The React Native build of Firestore listens through XMLHttpRequest.
    const { XMLHttpRequest } = new JSDOM('', { url: 'http://127.0.0.1' }).window;
    this.global.realNetwork = { fetch, XMLHttpRequest };
    this.global.emulator = { createEmulatorPos, getAdminFirestore };
  }
};
