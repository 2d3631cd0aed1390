const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Release transforms inline EXPO_PUBLIC_API_URL, so a cached one would keep the previous build's server.
config.cacheVersion += `:${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = config;
