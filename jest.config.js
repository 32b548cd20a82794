const nodeProject = {
  testEnvironment: '<rootDir>/test/support/environment.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
};

/** Renders the app with React Native's own components, for the events that a browser never sends. */
const screenProject = {
  displayName: 'screens',
  preset: 'jest-expo/ios',
  roots: ['<rootDir>/test/screens'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/setup.js'],
  transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@?expo|@react-navigation|@shopify|@gorhom|standard-navigation|uuid)',
  ],
  moduleNameMapper: {
    // Metro takes this library's source, whose worklets Babel has to compile.
    '^react-native-draggable-flatlist$':
      '<rootDir>/node_modules/react-native-draggable-flatlist/src',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...nodeProject, displayName: 'unit', roots: ['<rootDir>/test/unit'] },
    { ...nodeProject, displayName: 'cloud', roots: ['<rootDir>/test/cloud'] },
    { ...nodeProject, displayName: 'release', roots: ['<rootDir>/test/release'] },
    screenProject,
  ],
};
