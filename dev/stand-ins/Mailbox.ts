import { EventEmitter, once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from "smtp-server";

export type ReceivedMail = {
  to: string[];
  from: string;
  subject: string;
  text: string;
  html: string;
  /** The addresses in `text`, in order. */
  links: string[];
};

/** An SMTP server on loopback that keeps every message and delivers none. */
export class Mailbox extends EventEmitter<{ received: [ReceivedMail] }> {
  readonly messages: ReceivedMail[] = [];
  private readonly smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, session, callback) => {
      this.storeMessage(stream, session).then(() => callback(), callback);
    },
  });

  static async start(): Promise<Mailbox> {
    const mailbox = new Mailbox();
    // A sender that is killed resets its connection, which must not end this process.
    mailbox.smtp.on("error", () => {});
    await once(mailbox.smtp.listen(0, "127.0.0.1"), "listening");
    return mailbox;
  }

  get url(): string {
    return `smtp://127.0.0.1:${(this.smtp.server.address() as AddressInfo).port}`;
  }

  getMessagesTo(address: string): ReceivedMail[] {
    return this.messages.filter((message) => message.to.includes(address));
  }

  close(): Promise<void> {
    return new Promise((resolve) => this.smtp.close(resolve));
  }

  private async storeMessage(
    stream: SMTPServerDataStream,
    session: SMTPServerSession,
  ): Promise<void> {
    const { from, subject = "", text = "", html } = await simpleParser(stream);
    const message = {
      to: session.envelope.rcptTo.map((recipient) => recipient.address),
      from: from?.text ?? "",
      subject,
      text,
      html: html || "",
      links: text.match(/https?:\/\/\S+/g) ?? [],
    };
    this.messages.push(message);
    this.emit("received", message);
  }
}

/** Returns the `code` parameter of the link in `mail`. */
export function findMailedCode(mail: ReceivedMail): string {
  const code = mail.links.map((link) => new URL(link).searchParams.get("code")).find(Boolean);
  if (!code) throw new Error(`The mail "${mail.subject}" has no link with a code parameter`);
  return code;
}
