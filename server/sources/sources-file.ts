import { readFileSync } from 'node:fs';
import { decodeBuffer } from 'encoding-sniffer';
import { mapValues } from 'es-toolkit';
import { parseDocument } from 'yaml';
import { array, boolean, lazy, number, object, string, ValidationError, type InferType } from 'yup';
import type { Publisher } from '../model/market-feed';
import { SettingsError } from '../platform/environment';
import { describeError } from '../platform/errors';
import { isSecureHttpUrl } from '../platform/http/network';
import { parseWebUrl, TYPE_ERROR } from './records';

const SOURCE_TYPES = ['egx-filings', 'egx-quotes', 'rss'] as const;
export type SourceType = (typeof SOURCE_TYPES)[number];

const UNKNOWN_KEY_ERROR = '${path} has an unknown key: ${unknown}';
const MAPPING_ERROR = '${path} must be a mapping';

const textSchema = string().typeError(TYPE_ERROR).trim().required();
const numberSchema = number().typeError(TYPE_ERROR);

const headerValueSchema = textSchema.matches(/^[ -~]*$/, '${path} must be printable ASCII');
const headersSchema = lazy((headers: Record<string, unknown> | undefined) =>
  object(mapValues({ ...headers }, () => headerValueSchema))
    .typeError(MAPPING_ERROR)
    .test('names', '${path} has an invalid header name', (value) =>
      Object.keys(value ?? {}).every((name) => /^[\w-]+$/.test(name)),
    ),
);

const sourceSchema = object({
  name: textSchema.max(100),
  type: textSchema.lowercase().oneOf(SOURCE_TYPES),
  url: textSchema.test(
    'url',
    '${path} must be an http or https URL without credentials',
    (url) => !url || isSourceUrl(url),
  ),
  documentsOrigin: string()
    .typeError(TYPE_ERROR)
    .trim()
    .test(
      'origin',
      '${path} must be an https origin without a path',
      (url) =>
        !url || (isSourceUrl(url) && isSecureHttpUrl(url) && new URL(url).href === `${new URL(url).origin}/`),
    ),
  publisher: textSchema,
  official: boolean().typeError('${path} must be true or false').required(),
  headers: headersSchema,
  pollSeconds: numberSchema.min(1).max(86_400),
  closedPollSeconds: numberSchema.min(1).max(86_400),
  timeoutSeconds: numberSchema.min(1).max(120),
  maxSilenceMinutes: numberSchema.min(1).max(100_000),
})
  .typeError(MAPPING_ERROR)
  .noUnknown(UNKNOWN_KEY_ERROR);

const publisherNameSchema = object({ ar: textSchema, en: textSchema })
  .typeError(MAPPING_ERROR)
  .noUnknown(UNKNOWN_KEY_ERROR);

const fileSchema = object({
  publishers: lazy((publishers: Record<string, unknown> | undefined) =>
    object(mapValues({ ...publishers }, () => publisherNameSchema))
      .typeError(MAPPING_ERROR)
      .required(),
  ),
  sources: array(sourceSchema).typeError('${path} must be a list').required(),
})
  .label('the file')
  .typeError(MAPPING_ERROR)
  .nonNullable('the file is empty')
  .noUnknown(UNKNOWN_KEY_ERROR);

export type Source = Omit<InferType<typeof sourceSchema>, 'publisher' | 'headers'> & {
  publisher: Publisher;
  headers?: Record<string, string>;
};

/** @throws SettingsError naming each invalid entry. It never quotes a value, which may be a secret. */
export function readSourcesFile(filePath: string): Source[] {
  try {
    return parseSources(decodeBuffer(readFileSync(filePath), { defaultEncoding: 'utf-8' }));
  } catch (error) {
    const reason = error instanceof ValidationError ? error.errors.join('; ') : describeError(error);
    throw new SettingsError(`Invalid SOURCES_FILE ${filePath}: ${reason}`);
  }
}

export function isSourceUrl(text: string): boolean {
  const url = URL.parse(parseWebUrl(text) ?? '');
  return url !== null && !url.username && !url.password;
}

function parseSources(text: string): Source[] {
  const { publishers, sources } = fileSchema.validateSync(parseYaml(text), {
    abortEarly: false,
    stripUnknown: false,
  });
  const publisherNames = new Map(Object.entries(publishers).map(([id, name]) => [id.toLowerCase(), name]));
  return sources.map((entry, index) => {
    const path = `sources[${index}]`;
    const id = entry.publisher.toLowerCase();
    const name = publisherNames.get(id);
    if (!name) throw new Error(`${path}.publisher is not listed under publishers`);
    if (sources.findIndex((other) => other.name === entry.name) < index)
      throw new Error(`${path}.name is already used by another source`);
    const source = { ...entry, publisher: { id, name } };
    validateTypeRules(source, path);
    return source;
  });
}

function parseYaml(text: string): unknown {
  if (text.includes('\ufffd')) throw new Error('the file must be saved as UTF-8');
  // The failsafe schema reads every value as text, so a key such as 0012 or 1e5 is not changed into a number.
  // The library does not end a line at a lone CR.
  const document = parseDocument(text.replace(/\r\n?/g, '\n'), { schema: 'failsafe' });
  const [error] = document.errors;
  // The library's message quotes the line, which may hold a secret.
  if (error) throw new Error(`invalid YAML at line ${error.linePos?.[0].line} (${error.code})`);
  return document.toJS();
}

function validateTypeRules(
  { type, url, official, documentsOrigin, headers = {} }: Source,
  path: string,
): void {
  const { search } = new URL(url);
  // Whoever can alter an official source's response can send an alert to every follower.
  if (official && !isSecureHttpUrl(url))
    throw new Error(`${path}.url must use https, because the source is official`);
  if (type === 'rss' && Object.keys(headers).length > 0)
    throw new Error(`${path}.headers is not supported for type rss`);
  if (type !== 'egx-filings' && documentsOrigin)
    throw new Error(`${path}.documentsOrigin is not supported for type ${type}`);
  if (type !== 'rss' && !official) throw new Error(`${path}.official must be true for type ${type}`);
  if (type !== 'rss' && search) throw new Error(`${path}.url must have no query string for type ${type}`);
}
