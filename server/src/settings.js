import { cleanEnv, host, makeValidator, str } from 'envalid';

const MIN_SECRET_LENGTH = 32;
const MAX_PORT = 65535;

function createValidator(parse, isValid, requirement) {
  return makeValidator((text) => {
    const value = parse(text);
    if (!isValid(value)) throw new Error(`must be ${requirement}`);
    return value;
  });
}

const secret = createValidator(
  String,
  (value) => value.length >= MIN_SECRET_LENGTH,
  `at least ${MIN_SECRET_LENGTH} characters`,
);
const smtpUrl = createValidator(
  String,
  (value) => URL.canParse(value) && /^smtps?:\/\//.test(value),
  'an smtp:// or smtps:// URL',
);
const mailAddress = createValidator(String, (value) => /\S@\S/.test(value), 'an email address');
const directory = createValidator(String, (value) => value !== '', 'a directory path');
const positiveNumber = createValidator(Number, (value) => value > 0, 'a number above 0');
const port = createValidator(
  (text) => (/^\d+$/.test(text) ? Number(text) : NaN),
  (value) => value <= MAX_PORT,
  `an integer from 0 (any free port) to ${MAX_PORT}`,
);
const count = createValidator(
  Number,
  (value) => Number.isInteger(value) && value >= 0,
  'an integer of 0 or more',
);

const STORAGE_VARIABLES = { DATA_DIRECTORY: directory({ desc: 'Holds the database and photos' }) };

/** Reads DATA_DIRECTORY alone, for commands that need no other setting. */
export function readDataDirectory(environment) {
  return cleanEnv(environment, STORAGE_VARIABLES).DATA_DIRECTORY;
}

/** Exits with the name of each missing or invalid variable. */
export function readSettings(environment) {
  const variables = cleanEnv(environment, {
    ...STORAGE_VARIABLES,
    HOST: host({ default: '127.0.0.1' }),
    PORT: port({ default: 4000 }),
    SMTP_URL: smtpUrl({ desc: 'Outgoing mail server' }),
    MAIL_FROM: mailAddress({ desc: 'Sender of outgoing mail' }),
    HMAC_SECRET: secret({ desc: 'Keys the hashes of sign-in codes and price reporters' }),
    RATE_LIMIT_MULTIPLIER: positiveNumber({ default: 1 }),
    TRUSTED_PROXY_COUNT: count({ default: 0 }),
    LOG_LEVEL: str({ default: 'info', choices: ['error', 'warn', 'info', 'silent'] }),
  });
  return {
    host: variables.HOST,
    port: variables.PORT,
    dataDirectory: variables.DATA_DIRECTORY,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    hmacSecret: variables.HMAC_SECRET,
    rateLimitMultiplier: variables.RATE_LIMIT_MULTIPLIER,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    logLevel: variables.LOG_LEVEL,
  };
}
