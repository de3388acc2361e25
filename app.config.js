// Extends app.json with the iOS purpose texts from the translation files.
const { readdirSync } = require('node:fs');
const path = require('node:path');

const LANGUAGE_DIRECTORY = path.join(__dirname, 'src/translations/languages');

function readPurposeTexts(language) {
  const { permissions } = require(
    path.join(LANGUAGE_DIRECTORY, `${language}.json`),
  );
  return {
    NSLocationWhenInUseUsageDescription: permissions.location,
    NSMotionUsageDescription: permissions.motion,
  };
}

const languages = readdirSync(LANGUAGE_DIRECTORY)
  .filter(fileName => fileName.endsWith('.json'))
  .map(fileName => path.basename(fileName, '.json'));

module.exports = ({ config }) => ({
  ...config,
  ios: {
    ...config.ios,
    infoPlist: { ...config.ios?.infoPlist, ...readPurposeTexts('en') },
  },
  locales: Object.fromEntries(
    languages.map(language => [language, { ios: readPurposeTexts(language) }]),
  ),
});
