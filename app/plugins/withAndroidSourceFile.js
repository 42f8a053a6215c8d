const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Writes the result of getContent() to relativePath under android/app/src/main. */
module.exports = function withAndroidSourceFile(config, { relativePath, getContent }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const filePath = path.join(platformProjectRoot, 'app/src/main', relativePath);
      await fs.mkdir(path.dirname(filePath), { recursive: true });
      await fs.writeFile(filePath, await getContent());
      return modConfig;
    },
  ]);
};
