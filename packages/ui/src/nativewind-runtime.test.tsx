test('NativeWind registers its components without a deprecation warning', () => {
  const warn = jest.spyOn(console, 'warn');

  // On a phone, the first element loads this module. Under Jest, NativeWind leaves it out.
  require('react-native-css-interop/dist/runtime/components');

  expect(warn).not.toHaveBeenCalled();
});
