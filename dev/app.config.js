const path = require('node:path');

const { getConfig } = require('expo/config');

// The native project comes from the root config; plugins and asset paths do not apply here.
const { name, slug, scheme, version, platforms, extra } = getConfig(
  path.resolve(__dirname, '..'),
).exp;

module.exports = { name, slug, scheme, version, platforms, extra };
