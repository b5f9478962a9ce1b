const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// Expo's Fast Refresh calls this function, which Node.js 20 lacks.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return resolvers;
};

const config = getDefaultConfig(__dirname);
// src/ and node_modules/ are outside this Expo root.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
