const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const escapedRoot = __dirname.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
config.resolver.blockList = [
  config.resolver.blockList,
  new RegExp(`^${escapedRoot}[\\\\/]server[\\\\/]`),
].flat();

module.exports = config;
