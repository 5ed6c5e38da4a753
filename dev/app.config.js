const { expo } = require('../app.json')

/** @type {import('expo/config').ExpoConfig} */
module.exports = { ...expo, platforms: ['web'], web: { bundler: 'metro', output: 'single' } }
