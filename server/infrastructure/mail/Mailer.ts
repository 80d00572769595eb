import { createTransport, type NodemailerError, type Transporter } from "nodemailer";
import type { MailContent } from "../../domain/notifications/mail-content";
import { renderMailHtml, renderMailText } from "./render-mail";

export const SMTP_CONNECTION_COUNT = 10;

const SMTP_AUTHENTICATION_REQUIRED = 530;

export class Mailer {
  readonly #transporter: Transporter;

  constructor(smtpUrl: string, from: string) {
    this.#transporter = createTransport(
      {
        url: smtpUrl,
        pool: true,
        maxConnections: SMTP_CONNECTION_COUNT,
        // The job queue retries, after checking that the mail is still due.
        maxRequeues: 0,
        connectionTimeout: 10_000,
        greetingTimeout: 10_000,
        socketTimeout: 30_000,
      },
      { from, headers: { "Auto-Submitted": "auto-generated" } },
    );
  }

  async sendMail(address: string, content: MailContent, signal: AbortSignal): Promise<void> {
    await this.#transporter.sendMail({
      // An address object is never parsed as a list of addresses.
      to: { name: "", address },
      subject: content.subject,
      text: renderMailText(content),
      html: renderMailHtml(content),
      signal,
    });
  }

  close(): void {
    this.#transporter.close();
  }
}

/** Returns whether the server refused this mail for good. A refused login is ours to fix, and is not. */
export function isPermanentRejection(error: unknown): boolean {
  const { code, responseCode = 0 } = error as NodemailerError;
  return (
    (code === "EENVELOPE" || code === "EMESSAGE") &&
    responseCode >= 500 &&
    responseCode !== SMTP_AUTHENTICATION_REQUIRED
  );
}

/** Leaves out the server's reply, which can quote the address and the mail. */
export function describeSmtpError(error: unknown): object {
  const { code, command, responseCode } = error as NodemailerError;
  return { code, command, responseCode };
}
