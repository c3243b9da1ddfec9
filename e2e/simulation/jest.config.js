module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/e2e/simulation'],
  // Playwright would collect a file named *.test.js or *.spec.js.
  testMatch: ['**/*.simulation.js'],
  maxConcurrency: 5,
  testEnvironment: 'node',
  globalSetup: '<rootDir>/e2e/simulation/startServer.mjs',
  globalTeardown: '<rootDir>/e2e/simulation/stopServer.mjs',
  transform: {
    '\\.m?js$': [
      'babel-jest',
      {
        configFile: false,
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  transformIgnorePatterns: ['node_modules/(?!uuid/)'],
};
