const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The server has its own packages, and the other directories hold build and test output.
config.resolver.blockList = [
  ...config.resolver.blockList,
  new RegExp(`^${__dirname}/(server|build|screenshots|test-results)/`),
];

// The browser preview's barcode reader loads its WebAssembly binary as an asset.
config.resolver.assetExts.push('wasm');

// Xcode, Gradle and `npm run bundle` all build the release bundle through this file.
if (process.env.NODE_ENV === 'production') {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (URL.parse(apiUrl)?.protocol !== 'https:') {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an HTTPS URL in a release build, got "${apiUrl}". See .env.example.`,
    );
  }

  // Babel inlines these values, and Metro's cache key omits them: without this, a build could
  // reuse the API address of an earlier one.
  config.cacheVersion = JSON.stringify(
    Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
  );
}

module.exports = config;
