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

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...nodeProject, displayName: 'unit', roots: ['<rootDir>/test/unit'] },
    { ...nodeProject, displayName: 'cloud', roots: ['<rootDir>/test/cloud'] },
    { ...nodeProject, displayName: 'release', roots: ['<rootDir>/test/release'] },
  ],
};
