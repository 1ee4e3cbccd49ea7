// These tests run the Expo CLI, which takes minutes, so `npm test` leaves them out.
module.exports = {
  maxWorkers: 1,
  transform: { '\\.ts$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
}
