import { createHash } from 'node:crypto';
import { createPkcePair } from '@egx/app/device/pkce';
import { digestStringAsync, randomUUID } from 'expo-crypto';

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digestStringAsync: jest.fn(),
  randomUUID: jest.fn(),
}));

it('derives the challenge of the example in RFC 7636', async () => {
  randomUUID.mockReturnValueOnce('dBjftJeZ4CVP-mB92K27').mockReturnValueOnce('uhbUJU1p1r_wW1gFWFOEjXk');
  digestStringAsync.mockImplementation(async (algorithm, text, { encoding }) =>
    createHash(algorithm).update(text).digest(encoding),
  );
  expect(await createPkcePair()).toEqual({
    codeVerifier: 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk',
    codeChallenge: 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
  });
});
