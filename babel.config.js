module.exports = {
  presets: ['babel-preset-expo'],
  // Jest cannot run import() without a flag.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
