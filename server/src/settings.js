import path from 'node:path';

import { z } from 'zod';

import { CommandError } from './commands/runCommand.js';

const MIN_SIGNING_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;
const MAX_TRUSTED_PROXY_COUNT = 10;

function createIntegerSchema(maxValue) {
  const message = `must be an integer from 0 to ${maxValue}`;
  return z
    .string()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number().max(maxValue, message));
}

export const portSchema = createIntegerSchema(MAX_PORT);

const SETTING_SCHEMAS = {
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must contain an email address'),
  MEDIA_DIRECTORY: z.string().transform((directory) => path.resolve(directory)),
  SIGNING_SECRET: z
    .string()
    .min(MIN_SIGNING_SECRET_LENGTH, `must be at least ${MIN_SIGNING_SECRET_LENGTH} characters`),
  PORT: portSchema,
  HOST: z.string().optional(),
  TRUSTED_PROXY_COUNT: createIntegerSchema(MAX_TRUSTED_PROXY_COUNT).default(0),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_EMAIL: z.email('must be an email address').optional(),
};

/**
 * Returns the validated values of the environment variables in names, by name.
 * The error names every missing or invalid variable, and never its value, which can be a secret.
 */
export function readSettings(environment, names = Object.keys(SETTING_SCHEMAS)) {
  const settings = {};
  const problems = [];
  for (const name of names) {
    const value = environment[name] || undefined;
    const { data, error } = SETTING_SCHEMAS[name].safeParse(value);
    if (error) {
      problems.push(`${name} ${value === undefined ? 'is not set' : error.issues[0].message}.`);
    }
    settings[name] = data;
  }

  if (problems.length > 0) {
    throw new CommandError([...problems, 'docs/deployment.md describes each setting.'].join('\n'));
  }
  return settings;
}
