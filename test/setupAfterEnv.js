const { Dimensions, TextInput } = require('react-native');

// React Native's TextInput mock lacks this method.
TextInput.prototype.setSelection = jest.fn();

beforeEach(() => {
  // Tests advance the clock themselves, so animations and toasts do not depend on the machine's speed.
  jest.useFakeTimers();
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  jest.spyOn(console, 'error').mockImplementation((...messages) => {
    throw new Error(`Unexpected console.error: ${messages.join(' ')}`);
  });
});
