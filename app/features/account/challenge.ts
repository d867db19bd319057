import { CODE_LIFETIME_MINUTES, type CodePurpose } from '@egx/rules/accounts';
import { MINUTE_MS } from '@egx/rules/durations';
import type { Client } from 'urql';
import { graphql } from '../../api/graphql';
import { runMutation } from '../../api/requests';
import { createPkcePair } from '../../device/pkce';
import { usePreferences } from '../../stores/preferences';
import { startSession } from '../../stores/session-store';
import { SessionFragment } from '../../stores/viewer';

const START_MUTATIONS = {
  sign_in: graphql(`
    mutation StartSignIn($email: String!, $password: String!, $codeChallenge: String!, $lang: Language!) {
      challenge: startSignIn(email: $email, password: $password, codeChallenge: $codeChallenge, lang: $lang) {
        challengeId
        codeLength
      }
    }
  `),
  sign_up: graphql(`
    mutation StartSignUp($email: String!, $password: String!, $codeChallenge: String!, $lang: Language!) {
      challenge: startSignUp(email: $email, password: $password, codeChallenge: $codeChallenge, lang: $lang) {
        challengeId
        codeLength
      }
    }
  `),
  password_reset: graphql(`
    mutation StartPasswordReset(
      $email: String!
      $password: String!
      $codeChallenge: String!
      $lang: Language!
    ) {
      challenge: startPasswordReset(
        email: $email
        password: $password
        codeChallenge: $codeChallenge
        lang: $lang
      ) {
        challengeId
        codeLength
      }
    }
  `),
};

const ExchangeCodeMutation = graphql(
  `
    mutation ExchangeCode($challengeId: ID!, $code: String!, $codeVerifier: String!) {
      session: exchangeCode(challengeId: $challengeId, code: $code, codeVerifier: $codeVerifier) {
        ...Session
      }
    }
  `,
  [SessionFragment],
);

export type SignInFlow = Exclude<CodePurpose, 'deletion'>;

interface CodeRequest {
  flow: SignInFlow;
  email: string;
  password: string;
}

/** A mailed code that awaits entry. */
export interface Challenge extends Omit<CodeRequest, 'password'> {
  /** For a resend. It is never stored, so it is undefined after a restart. */
  password?: string;
  challengeId: string;
  codeLength: number;
  codeVerifier: string;
  expiresAtMs: number;
}

export async function requestCode(
  client: Client,
  { flow, email, password }: CodeRequest,
): Promise<Challenge> {
  const { codeVerifier, codeChallenge } = await createPkcePair();
  const lang = usePreferences.getState().language;
  const { challenge } = await runMutation(client, START_MUTATIONS[flow], {
    email,
    password,
    codeChallenge,
    lang,
  });
  const expiresAtMs = Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS;
  return { ...challenge, flow, email, password, codeVerifier, expiresAtMs };
}

export async function signInWithCode(
  client: Client,
  { challengeId, codeVerifier }: Challenge,
  code: string,
): Promise<void> {
  const { session } = await runMutation(client, ExchangeCodeMutation, { challengeId, code, codeVerifier });
  startSession(session);
}
