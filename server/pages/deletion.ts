import { emailSchema } from '@egx/rules/accounts';
import type { ErrorCode } from '@egx/rules/errors';
import type { Language } from '@egx/rules/language';
import { isString, pickBy } from 'es-toolkit';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { consumeAttempt } from '../accounts/attempt-limits';
import { codeProofSchema, issueChallenge, redeemChallenge } from '../accounts/challenges';
import { generateSecret } from '../accounts/secrets';
import { computeDigest } from '../platform/digest';
import { ApiError } from '../platform/errors';
import { parseInput } from '../platform/validation';
import { deleteUserData } from '../privacy/user-data';
import type { Runtime } from '../runtime';
import { DELETION_TEXTS, type DeletionTextKey } from './deletion-texts';
import { getPageLanguage, sendPage } from './layout';

const ERROR_TEMPLATE = '{{#error}}<p id="error" role="alert">{{error}}</p>{{/error}}';
const ERROR_ATTRIBUTES = '{{#error}} aria-invalid="true" aria-describedby="error"{{/error}}';

const TEMPLATES = {
  email: `<p>{{texts.introduction}}</p>
<form method="post">
<label for="email">{{texts.emailLabel}}</label>
<input id="email" name="email" value="{{form.email}}" inputmode="email" autocomplete="email" autocapitalize="none" dir="ltr" required${ERROR_ATTRIBUTES}>
${ERROR_TEMPLATE}
<button>{{texts.sendCode}}</button>
</form>`,
  code: `<p>{{texts.codeSent}}</p>
<p><b dir="ltr">{{form.email}}</b></p>
<form method="post">
<input type="hidden" name="email" value="{{form.email}}">
<input type="hidden" name="challengeId" value="{{form.challengeId}}">
<input type="hidden" name="codeVerifier" value="{{form.codeVerifier}}">
<label for="code">{{texts.codeLabel}}</label>
<input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" dir="ltr" required${ERROR_ATTRIBUTES}>
${ERROR_TEMPLATE}
<button class="destructive">{{texts.confirm}}</button>
</form>
<p class="centered"><a href="?lang={{lang}}">{{texts.requestNewCode}}</a></p>`,
  deleted: '<p role="status">{{texts.deleted}}</p>',
};

type Form = Record<string, unknown>;

interface Failure {
  statusCode: number;
  textKey: DeletionTextKey;
}

interface PageState {
  step: keyof typeof TEMPLATES;
  form?: Form;
  failure?: Failure;
}

const UNEXPECTED_FAILURE: Failure = { statusCode: 500, textKey: 'unexpectedError' };

const FAILURES: Record<'email' | 'code', Partial<Record<ErrorCode, Failure>>> = {
  email: {
    INVALID_INPUT: { statusCode: 400, textKey: 'invalidEmail' },
    RATE_LIMITED: { statusCode: 429, textKey: 'rateLimited' },
    MAIL_FAILED: { statusCode: 503, textKey: 'mailFailed' },
  },
  code: {
    INVALID_INPUT: { statusCode: 400, textKey: 'invalidCode' },
    INVALID_CODE: { statusCode: 400, textKey: 'invalidCode' },
    CODE_EXPIRED: { statusCode: 400, textKey: 'expiredCode' },
  },
};

/** Deletion without the app. It asks for no password, since access to the mailbox could reset one anyway. */
export function addDeletionRoutes(http: FastifyInstance, runtime: Runtime): void {
  http.get('/delete-account', (request, reply) =>
    sendDeletionPage(reply, getPageLanguage(request), { step: 'email' }),
  );

  http.post<{ Body: Form | undefined }>('/delete-account', async (request, reply) => {
    const lang = getPageLanguage(request);
    const form = pickBy({ ...request.body }, isString);
    const step = form.challengeId ? 'code' : 'email';
    try {
      const state =
        step === 'email'
          ? await submitEmail(runtime, form, lang, request.ip)
          : await submitCode(runtime, form);
      return sendDeletionPage(reply, lang, state);
    } catch (error) {
      const failure =
        error instanceof ApiError ? FAILURES[step][error.extensions.code as ErrorCode] : undefined;
      if (!failure) runtime.log.error({ err: error }, 'deletion page failed');
      return sendDeletionPage(reply, lang, { step, form, failure: failure ?? UNEXPECTED_FAILURE });
    }
  });
}

async function submitEmail(
  runtime: Runtime,
  form: Form,
  lang: Language,
  ipAddress: string,
): Promise<PageState> {
  const email = parseInput(emailSchema, form.email);
  await consumeAttempt(runtime, { action: 'deletion', email, ipAddress });
  const codeVerifier = generateSecret();
  const codeChallenge = computeDigest(codeVerifier);
  const { challengeId } = await issueChallenge(runtime, {
    purpose: 'deletion',
    email,
    lang,
    passwordHash: null,
    codeChallenge,
  });
  return { step: 'code', form: { email, challengeId, codeVerifier } };
}

async function submitCode(runtime: Runtime, form: Form): Promise<PageState> {
  await redeemChallenge(runtime, ['deletion'], parseInput(codeProofSchema, form), (transaction, { email }) =>
    deleteUserData(transaction, runtime, email),
  );
  return { step: 'deleted' };
}

function sendDeletionPage(
  reply: FastifyReply,
  lang: Language,
  { step, form, failure }: PageState,
): FastifyReply {
  const texts = DELETION_TEXTS[lang];
  const values = { texts, form, error: failure && texts[failure.textKey] };
  reply.code(failure?.statusCode ?? 200).header('cache-control', 'no-store');
  return sendPage(reply, { lang, title: texts.title, template: TEMPLATES[step], values });
}
