import expoPreset from 'jest-expo/jest-preset.js';

// Jest has to compile the packages that ship only as ES modules.
const ES_MODULE_PACKAGES = ['hono', '@shopify/flash-list'];

const project = {
  testMatch: ['<rootDir>/{modules,components,state,lib,dev/device,tests/app}/**/*.test.{ts,tsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/tests/app/setup.ts'],
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`)
  ),
  clearMocks: true,
};

export default {
  projects: ['ios', 'android'].map((platform) => ({ ...project, preset: `jest-expo/${platform}` })),
  // A file's first test also compiles the whole app, which takes minutes on a cold, small machine.
  testTimeout: 300_000,
};
