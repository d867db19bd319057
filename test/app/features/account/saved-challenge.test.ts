import { getSavedChallenge, saveChallenge } from '@egx/app/features/account/saved-challenge';

it('omits the password', () => {
  saveChallenge({ challengeId: 'challenge-1', password: 'secret', expiresAtMs: Number.MAX_SAFE_INTEGER });
  expect(getSavedChallenge()).toEqual({ challengeId: 'challenge-1', expiresAtMs: Number.MAX_SAFE_INTEGER });
});

it('ignores an expired challenge', () => {
  saveChallenge({ challengeId: 'challenge-1', expiresAtMs: 0 });
  expect(getSavedChallenge()).toBeNull();
});
