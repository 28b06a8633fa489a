const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH_RETURN = /^ *return super\.application\(application, didFinishLaunchingWithOptions/m;
const EXCLUSION_CODE = `    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var documentsValues = URLResourceValues()
    documentsValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(documentsValues)

`;

function addBackupExclusion(appDelegate) {
  if (appDelegate.includes(EXCLUSION_CODE)) return appDelegate;
  if (!LAUNCH_RETURN.test(appDelegate)) {
    throw new Error(`AppDelegate.swift has no line that matches ${LAUNCH_RETURN}`);
  }
  return appDelegate.replace(LAUNCH_RETURN, (line) => EXCLUSION_CODE + line);
}

/** Excludes unsent ID photos from iOS backups. expo-file-system has no API for this. */
module.exports = function withBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = addBackupExclusion(modConfig.modResults.contents);
    return modConfig;
  });
};
