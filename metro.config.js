const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Anchored at the project root, because packages also have directories named `server`.
const rootPattern = __dirname.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
config.resolver.blockList = [
  ...config.resolver.blockList,
  new RegExp(`^${rootPattern}[\\\\/](server|screenshots|test-results|\\.dev-data)([\\\\/]|$)`),
];

module.exports = config;
