import { string, ValidationError, type AnyObjectSchema, type InferType } from 'yup';
import { isSecureHttpUrl } from './http/network';

export type Environment = Record<string, string | undefined>;

export class SettingsError extends Error {}

export const secureUrlSchema = string().test(
  'url',
  '${path} must be an https:// URL, or an http:// URL on loopback',
  (url) => !url || isSecureHttpUrl(url),
);

/** Validates environment variables, and names every invalid one in one error. An empty value counts as unset. */
export function parseSettings<Schema extends AnyObjectSchema>(
  schema: Schema,
  environment: Environment,
): InferType<Schema> {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  try {
    return schema.validateSync(values, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (error instanceof ValidationError)
      throw new SettingsError(`Invalid settings: ${error.errors.join('; ')}`);
    throw error;
  }
}

/** Runs every parser, so that one error names the invalid settings of all of them. */
export function collectSettings<Results extends object>(parsers: {
  [Name in keyof Results]: () => Results[Name];
}): Results {
  const results: Partial<Results> = {};
  const messages: string[] = [];
  for (const name in parsers) {
    try {
      results[name] = parsers[name]();
    } catch (error) {
      if (!(error instanceof SettingsError)) throw error;
      messages.push(error.message);
    }
  }
  if (messages.length > 0) throw new SettingsError(messages.join('\n'));
  return results as Results;
}
