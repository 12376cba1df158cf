const { tailwindPreset } = require('../packages/ui/src/tailwind-preset');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['../packages/{desktop,mobile,ui}/src/**/*.tsx'] },
  presets: [require('nativewind/preset'), tailwindPreset],
};
