const path = require('node:path');

const { getConfig } = require('expo/config');

const { exp } = getConfig(path.resolve(__dirname, '..'));
const { name, slug, scheme, version, platforms, extra } = exp;

// Only what the app reads at run time: the root config's plugins and asset paths do not apply here.
module.exports = {
  name,
  slug,
  scheme,
  version,
  platforms,
  extra,
  android: { package: exp.android.package },
  ios: { entitlements: exp.ios.entitlements },
};
