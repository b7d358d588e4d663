module.exports = {
  // zustand's browser build reads import.meta, which Metro does not transform by default.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
};
