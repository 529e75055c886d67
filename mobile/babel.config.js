module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Rewrites imports from Paper so that a release bundles only the components in use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
