const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// Expo's hot reloading calls this method, which Node 20 lacks.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return resolvers;
};

module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
