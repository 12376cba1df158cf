const { tailwindPreset } = require('../ui/src/tailwind-preset');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.tsx', '../ui/src/**/*.tsx'] },
  presets: [require('nativewind/preset'), tailwindPreset],
};
