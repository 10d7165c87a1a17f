const path = require('node:path');

const appJson = require('../../app.json');

/** The relative paths in app.json assume that the Expo root is the repository root. */
const rebasePath = (key, value) =>
  typeof value === 'string' && /^\.\.?\//.test(value) ? path.posix.join('../..', value) : value;

const config = JSON.parse(JSON.stringify(appJson.expo), rebasePath);

// Separate identifiers keep emulator pairings out of an installed release.
module.exports = {
  ...config,
  name: `${config.name} Dev`,
  scheme: `${config.scheme}-dev`,
  experiments: { ...config.experiments, typedRoutes: false },
  // The debug variant's manifest already allows cleartext traffic.
  android: { ...config.android, package: `${config.android.package}.dev` },
  ios: {
    ...config.ios,
    bundleIdentifier: `${config.ios.bundleIdentifier}.dev`,
    infoPlist: {
      ...config.ios.infoPlist,
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: 'Connects to Metro and the emulators on your computer.',
    },
  },
};
