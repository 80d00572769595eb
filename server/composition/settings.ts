import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { number, object, type Schema, string, ValidationError } from "yup";
import { type ProxyTrust, parseProxyTrust } from "../api/client-address";

export type Environment = Record<string, string | undefined>;

export type Settings = {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  publicUrl: string;
  host: string;
  port: number;
  logLevel: string;
  trustProxy: ProxyTrust;
  /** Without it, /metrics does not exist. */
  metricsToken: string | undefined;
  webAppDirectory: string;
};

/** This file and the bundle, dist/main.js, are at the same depth. */
export const DEFAULT_WEB_APP_DIRECTORY = fileURLToPath(
  new URL("../../mobile/dist", import.meta.url),
);

const ENVIRONMENT_FILE = ".env";
const LOG_LEVELS = ["fatal", "error", "warn", "info", "debug", "trace", "silent"];
const MAIL_FROM_PATTERN = /^([^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/;
const PORT_RULE = "must be an integer from 0 to 65535";

// Every rule has its own message, because yup's defaults quote the value, which may be a secret.
const SETTINGS_SCHEMA = object({
  DATABASE_URL: createRequiredSetting("a URL such as postgres://host/sillwatch", isDatabaseUrl),
  SMTP_URL: createRequiredSetting("a URL such as smtps://host:465", isSmtpUrl),
  MAIL_FROM: createRequiredSetting("an address such as Sillwatch <alerts@example.com>", (text) =>
    MAIL_FROM_PATTERN.test(text),
  ),
  PUBLIC_URL: createRequiredSetting("a URL without a path, such as https://example.com", isOrigin),
  HOST: string()
    .default("127.0.0.1")
    .matches(/^[\w.:%-]+$/, "must be an IP address or a host name"),
  PORT: number()
    .default(3000)
    .typeError(PORT_RULE)
    .test("port", PORT_RULE, (port) => Number.isInteger(port) && port >= 0 && port <= 65_535),
  LOG_LEVEL: string()
    .default("info")
    .lowercase()
    .oneOf(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`),
  TRUST_PROXY: string()
    .default("false")
    .lowercase()
    .test("proxies", "must be true, false, a proxy count or a list of addresses", isProxyTrust),
  METRICS_TOKEN: string().matches(/^[!-~]{16,}$/, "must be 16 or more characters without spaces"),
  WEB_APP_DIRECTORY: string().test(
    "directory",
    "must be a directory that holds index.html",
    (directory) => directory === undefined || existsSync(resolve(directory, "index.html")),
  ),
});

/** Adds the working directory's .env to `process.env`. A variable that is already set wins. */
export function loadEnvironment(): Environment {
  if (existsSync(ENVIRONMENT_FILE)) process.loadEnvFile(ENVIRONMENT_FILE);
  return process.env;
}

/** Throws one error that names every invalid setting and quotes no value. */
export function parseSettings(env: Environment): Settings {
  const values = validateEnvironment(SETTINGS_SCHEMA, env);
  return {
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    publicUrl: new URL(values.PUBLIC_URL).origin,
    host: values.HOST,
    port: values.PORT,
    logLevel: values.LOG_LEVEL,
    trustProxy: parseProxyTrust(values.TRUST_PROXY),
    metricsToken: values.METRICS_TOKEN,
    webAppDirectory: resolve(values.WEB_APP_DIRECTORY ?? DEFAULT_WEB_APP_DIRECTORY),
  };
}

export function parseDatabaseUrl(env: Environment): string {
  return validateEnvironment(SETTINGS_SCHEMA.pick(["DATABASE_URL"]), env).DATABASE_URL;
}

function validateEnvironment<Values>(schema: Schema<Values>, env: Environment): Values {
  const names = Object.keys(SETTINGS_SCHEMA.fields);
  const input = Object.fromEntries(names.map((name) => [name, env[name]?.trim() || undefined]));
  try {
    return schema.validateSync(input, { abortEarly: false });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    // The ValidationError holds every value, so it is not attached as the cause.
    throw new Error(error.inner.map(({ path, message }) => `${path} ${message}`).join("; "));
  }
}

function createRequiredSetting(format: string, isValid: (text: string) => boolean): Schema<string> {
  return string().defined(`must be set to ${format}`).test("format", `must be ${format}`, isValid);
}

function isDatabaseUrl(text: string): boolean {
  // For a Unix socket, PostgreSQL allows a user without a host, which URL does not.
  return /^postgres(ql)?:\/\//.test(text) && URL.canParse(text.replace("@/", "@localhost/"));
}

function isSmtpUrl(text: string): boolean {
  return /^smtps?:\/\/[^/?]/.test(text) && URL.canParse(text);
}

function isOrigin(text: string): boolean {
  return /^https?:\/\/[^/?#@]+\/*$/i.test(text) && URL.canParse(text);
}

function isProxyTrust(text: string): boolean {
  try {
    parseProxyTrust(text);
    return true;
  } catch {
    return false;
  }
}
