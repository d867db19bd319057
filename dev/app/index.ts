/* eslint-disable @typescript-eslint/no-require-imports -- Each entry imports modules that only its platform has. */
if (process.env.EXPO_OS === 'web') require('./browser/main');
else require('./phone/main');
