import { credentialsSchema, newCredentialsSchema } from '@egx/rules/accounts';
import { object, string } from 'yup';
import { ACCESS_TOKEN_LIFETIME_SECONDS } from '../../accounts/access-tokens';
import { codeProofSchema, type IssuedChallenge } from '../../accounts/challenges';
import { endSession, refreshSession, type SessionTokens } from '../../accounts/sessions';
import { exchangeCode, requestCode, type SignInPurpose } from '../../accounts/sign-in';
import { parseInput } from '../../platform/validation';
import { builder, LanguageEnum } from '../builder';
import { FIELD_COSTS } from '../field-limits';
import { UserType } from './user';

const pkceSchema = object({
  codeChallenge: string()
    .required()
    .matches(/^[\w-]{43}$/, '${path} must be a SHA-256 digest in base64url without padding'),
});

const ChallengeType = builder.objectRef<IssuedChallenge>('Challenge').implement({
  description: 'A mailed code that `exchangeCode` redeems.',
  fields: (t) => ({ challengeId: t.exposeID('challengeId'), codeLength: t.exposeInt('codeLength') }),
});

const SessionTokensType = builder.objectRef<SessionTokens>('SessionTokens').implement({
  fields: (t) => ({
    accessToken: t.exposeString('accessToken', { description: 'Sent as `Authorization: Bearer <token>`.' }),
    expiresInSeconds: t.int({
      description: 'The lifetime of `accessToken`.',
      resolve: () => ACCESS_TOKEN_LIFETIME_SECONDS,
    }),
    refreshToken: t.exposeString('refreshToken'),
    user: t.expose('user', { type: UserType }),
  }),
});

function addCodeRequestField(name: string, purpose: SignInPurpose, description: string): void {
  builder.mutationField(name, (t) =>
    t.field({
      type: ChallengeType,
      description,
      args: {
        email: t.arg.string({ required: true }),
        password: t.arg.string({ required: true }),
        codeChallenge: t.arg.string({ required: true, description: 'The PKCE S256 challenge.' }),
        lang: t.arg({ type: LanguageEnum, required: true, description: 'The language of the mail.' }),
      },
      extensions: { cost: FIELD_COSTS.passwordHash },
      resolve: (_root, args, { runtime, ipAddress }) => {
        const { email, password } = parseInput(
          purpose === 'sign_in' ? credentialsSchema : newCredentialsSchema,
          args,
        );
        const { codeChallenge } = parseInput(pkceSchema, args);
        return requestCode(runtime, { purpose, email, password, codeChallenge, lang: args.lang, ipAddress });
      },
    }),
  );
}

addCodeRequestField('startSignUp', 'sign_up', 'Mails a code that creates the account.');
addCodeRequestField('startSignIn', 'sign_in', 'Checks the password and mails a code that signs in.');
addCodeRequestField(
  'startPasswordReset',
  'password_reset',
  'Mails a code that sets `password`, ends every session and signs in.',
);

builder.mutationFields((t) => ({
  exchangeCode: t.field({
    type: SessionTokensType,
    description: 'Completes a sign-up, sign-in or password reset.',
    args: {
      challengeId: t.arg.id({ required: true }),
      code: t.arg.string({ required: true }),
      codeVerifier: t.arg.string({ required: true }),
    },
    resolve: (_root, args, { runtime, ipAddress }) =>
      exchangeCode(runtime, parseInput(codeProofSchema, args), ipAddress),
  }),
  refreshSession: t.field({
    type: SessionTokensType,
    description: 'Rotates the refresh token. It can be retried until the returned refresh token is used.',
    args: { refreshToken: t.arg.string({ required: true }) },
    resolve: (_root, { refreshToken }, { runtime }) => refreshSession(runtime, refreshToken),
  }),
  signOut: t.boolean({
    description: 'Ends the session of `refreshToken`. Idempotent, and needs no access token.',
    args: { refreshToken: t.arg.string({ required: true }) },
    resolve: async (_root, { refreshToken }, { runtime }) => {
      await endSession(runtime.db, refreshToken);
      return true;
    },
  }),
}));
