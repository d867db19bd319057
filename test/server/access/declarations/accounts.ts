import { createUser, generateEmail, NEW_PASSWORD, PASSWORD, requestCode } from '../../../support/accounts';

function getCodeRequestArguments({ owner }) {
  return { email: owner.email, password: PASSWORD, codeChallenge: 'c'.repeat(43), lang: 'en' };
}

/** A refresh token or a code is itself the credential, so these belong to a further account. */
async function getRefreshTokenArguments({ server }) {
  return { refreshToken: (await createUser(server)).refreshToken };
}

async function getCodeArguments({ server }) {
  return (await requestCode(server, 'startSignUp', { email: generateEmail() })).proof;
}

export const fields = {
  'Query.viewer': { access: 'public' },
  'Query.isAccountDeleted': {
    access: 'public',
    getArguments: ({ owner }) => ({ accessToken: owner.accessToken }),
  },
  'Query.dataExport': { access: 'user' },
  'Mutation.startSignUp': { access: 'public', getArguments: getCodeRequestArguments },
  'Mutation.startSignIn': { access: 'public', getArguments: getCodeRequestArguments },
  'Mutation.startPasswordReset': { access: 'public', getArguments: getCodeRequestArguments },
  'Mutation.exchangeCode': { access: 'public', getArguments: getCodeArguments },
  'Mutation.refreshSession': { access: 'public', getArguments: getRefreshTokenArguments },
  'Mutation.signOut': { access: 'public', getArguments: getRefreshTokenArguments },
  'Mutation.signOutOtherSessions': { access: 'user', getArguments: () => ({ password: PASSWORD }) },
  'Mutation.deleteAccount': { access: 'user', getArguments: () => ({ password: PASSWORD }) },
  'Mutation.changePassword': {
    access: 'user',
    getArguments: () => ({ currentPassword: PASSWORD, newPassword: NEW_PASSWORD }),
  },
  'Mutation.updateSettings': { access: 'user', getArguments: () => ({ settings: { alertThreshold: 5 } }) },
};
