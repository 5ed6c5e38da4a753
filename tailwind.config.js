const { colors, fontFamilies, radii } = require('./src/theme/tokens')

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Relative to this file, because the browser preview is a second project root.
  content: { relative: true, files: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // `font-bold` and its siblings select a font family instead of a weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      fontFamily: fontFamilies,
      borderRadius: Object.fromEntries(Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]))
    }
  }
}
