const { dirname } = require('node:path');

const sourceOf = (name) => `${dirname(require.resolve(`${name}/package.json`))}/src`;
const standIn = (name) => `<rootDir>/test/support/${name}.js`;

const projectFor = (platform) => {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const transform = Object.fromEntries(
    Object.entries(preset.transform).map(([files, tool]) => [
      files,
      // The kitchen package lies outside this folder, where Babel would not find our config.
      tool[0] === 'babel-jest'
        ? [tool[0], { ...tool[1], configFile: require.resolve('./babel.config.js') }]
        : tool,
    ]),
  );
  return {
    ...preset,
    transform,
    testMatch: ['<rootDir>/test/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('.pnpm|', '.pnpm|@shopify|i18n-js|make-plural|react-error-boundary|'),
    ),
    setupFilesAfterEnv: [standIn('setup')],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^axios$': require.resolve('axios'),
      '^expo-crypto$': standIn('crypto'),
      '^expo-file-system$': standIn('fileSystem'),
      '^expo-(image-manipulator|image-picker|sharing)$': standIn('media'),
      '^expo-notifications$': standIn('notifications'),
      '^expo-sqlite$': standIn('sqlite'),
      '^react-native-gesture-handler$': sourceOf('react-native-gesture-handler'),
    },
  };
};

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  testTimeout: 60_000,
  // Under a stopped clock an animation never ends, and would keep the process alive.
  forceExit: true,
};
