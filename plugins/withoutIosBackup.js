const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const SWIFT_SOURCE = `\
    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(resourceValues)`;

/**
 * Excludes the Documents directory, which holds the cached business data, from iOS backups.
 * Neither expo-file-system nor Info.plist has a setting for this.
 */
module.exports = function withoutIosBackup(expoConfig) {
  return withAppDelegate(expoConfig, (config) => {
    config.modResults.contents = CodeGenerator.mergeContents({
      src: config.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'without-ios-backup',
      comment: '//',
    }).contents;
    return config;
  });
};
