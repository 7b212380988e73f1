const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The server has its own packages, and the other directories hold build and test output.
config.resolver.blockList = [
  ...config.resolver.blockList,
  new RegExp(`^${__dirname}/(server|build|screenshots|test-results)/`),
];

module.exports = config;
