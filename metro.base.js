const { getDefaultConfig } = require('expo/metro-config');

/** The bundler settings that the shipped entry and the dev entry share. */
function metroConfigFor(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // The dictionary and its recordings ship as files. Metro would compile a .json into the bundle.
  config.resolver.assetExts.push('txt', 'pack');
  // A module is evaluated on first use, so start-up skips the pinyin tables and the AI.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { metroConfigFor };
