import { Platform } from 'react-native';

export const onEachSystem = tests =>
  describe.each(['android', 'ios'])('on %s', system => {
    beforeEach(() => jest.replaceProperty(Platform, 'OS', system));
    tests(system);
  });
