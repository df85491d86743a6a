// The native module that jest-expo mocks has no `performHapticsAsync`.
module.exports = {
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(async () => {}),
};
