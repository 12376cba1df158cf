const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// Expo finds the workspaces with fs.globSync, which Node 20 lacks.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = withNativeWind(config, { input: require.resolve('@regnal/ui/global.css') });
