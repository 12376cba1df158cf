// Expo's development server calls Promise.withResolvers, which Node 20 lacks.
require('core-js/stable/promise/with-resolvers');

const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// Expo finds the workspaces with fs.globSync, which Node 20 lacks.
config.watchFolders = [path.resolve(__dirname, '../packages')];

module.exports = withNativeWind(config, { input: require.resolve('@regnal/ui/global.css') });
