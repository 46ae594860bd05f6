const { expo } = require('../app.json');
const { version } = require('../package.json');

// Icons and native plugins take effect only in a native build, which is made from the repository's root.
const { icon, android, plugins, ...runtimeConfig } = expo;

module.exports = { ...runtimeConfig, version, platforms: ['ios', 'android', 'web'] };
