const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// These values are inlined at build time, so a change must invalidate Metro's cache.
config.cacheVersion = [process.env.EXPO_PUBLIC_API_URL, process.env.EXPO_PUBLIC_SENTRY_DSN].join();

// Evaluates a module at its first use instead of at launch.
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: true,
    // Every screen needs the first three. Inlining the last bundles its CommonJS build as well.
    nonInlinedRequires: ['react', 'react/jsx-runtime', 'react-native', '@sentry/core'],
  },
});

// Paper loads this 1.3 MB icon font only if it resolves, and the app gives Paper Feather instead.
config.resolver.blockList.push(/@expo[\\/]vector-icons[\\/]MaterialCommunityIcons\.js$/);

module.exports = config;
