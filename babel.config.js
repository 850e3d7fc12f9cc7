module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  env: {
    production: {
      // Leaves unused Paper components out of the bundle.
      plugins: ['react-native-paper/babel'],
    },
  },
};
