import { number, object, string } from 'yup';
import { parseSettings, type Environment } from './settings';

const settingsSchema = object({
  DATABASE_URL: string()
    .required()
    .matches(/^postgres(ql)?:\/\//, '${path} must start with postgres://'),
  DATABASE_POOL_SIZE: number().typeError('${path} must be a number').integer().min(2).default(10),
  HOST: string().default('127.0.0.1'),
  PORT: number().typeError('${path} must be a number').integer().min(0).max(65_535).default(4000),
  LOG_LEVEL: string().oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  logLevel: string;
}

export function parseConfig(environment: Environment): Config {
  const settings = parseSettings(settingsSchema, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    host: settings.HOST,
    port: settings.PORT,
    logLevel: settings.LOG_LEVEL,
  };
}
