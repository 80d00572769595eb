export type Environment = Record<string, string | undefined>;

export type Settings = {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  publicUrl: string;
  host: string;
  port: number;
  logLevel: string;
  trustProxy: boolean | string;
};

export function parseSettings(env: Environment): Settings {
  return {
    databaseUrl: env.DATABASE_URL ?? "",
    smtpUrl: env.SMTP_URL ?? "",
    mailFrom: env.MAIL_FROM ?? "",
    publicUrl: env.PUBLIC_URL ?? "",
    host: env.HOST ?? "127.0.0.1",
    port: Number(env.PORT ?? 3000),
    logLevel: env.LOG_LEVEL ?? "info",
    trustProxy: env.TRUST_PROXY === "true",
  };
}
