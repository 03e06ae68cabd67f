// Reanimated is installed only as a peer of the router. Nothing uses it, so its plugin need not read every file.
module.exports = { presets: [['babel-preset-expo', { reanimated: false, worklets: false }]] };
