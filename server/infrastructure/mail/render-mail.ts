import escapeHtml from "escape-html";
import type { MailContent, MailTone } from "../../domain/notifications/mail-content";

const COLORS = {
  page: "#F3F2EE",
  card: "#FFFFFF",
  text: "#12161A",
  muted: "#525A62",
  quietFill: "#E9E8E3",
};

const TONE_COLORS: Record<MailTone, { fill: string; text: string }> = {
  red: { fill: "#B9241A", text: COLORS.card },
  amber: { fill: "#F6CF94", text: COLORS.text },
  sand: { fill: "#E3D5B8", text: COLORS.text },
  green: { fill: "#A5E3C0", text: COLORS.text },
  neutral: { fill: COLORS.quietFill, text: COLORS.text },
};

const TEXT_FONT = "Archivo,'Helvetica Neue',Arial,'Hiragino Sans','Noto Sans JP',Meiryo,sans-serif";
const CODE_FONT = "'Space Mono',Menlo,Consolas,monospace";
const TABLE_ATTRIBUTES = 'role="presentation" width="100%" cellpadding="0" cellspacing="0"';

export function renderMailText(content: MailContent): string {
  const { subject, body, code, buttonLabel, link, footer } = content;
  const paragraphs = [subject, body, code, `${buttonLabel}:\n${link}`, footer];
  return `${paragraphs.filter((paragraph) => paragraph !== undefined).join("\n\n")}\n`;
}

/** Uses tables and inline styles, which all mail clients render, and loads nothing remote. */
export function renderMailHtml(content: MailContent): string {
  const tone = TONE_COLORS[content.tone];
  return `<!doctype html>
<html lang="${content.language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width,initial-scale=1">
  <title>${escapeHtml(content.subject)}</title>
</head>
<body style="margin:0;padding:28px 18px;background:${COLORS.page}">
  <table ${TABLE_ATTRIBUTES} align="center" style="max-width:480px;table-layout:fixed;overflow-wrap:break-word;font-family:${TEXT_FONT};color:${COLORS.text}">
    <tr><td style="padding:0 6px 16px;font-size:20px;font-weight:900">Sillwatch</td></tr>
    <tr><td style="padding:24px;border-radius:28px 28px 0 0;background:${tone.fill};color:${tone.text}">
      <p style="margin:0 0 8px;font-size:13px;font-weight:800;letter-spacing:1px">${escapeHtml(content.label)}</p>
      <h1 style="margin:0;font-size:26px;line-height:32px;font-weight:900">${escapeHtml(content.heading)}</h1>
    </td></tr>
    <tr><td style="padding:24px;border-radius:0 0 28px 28px;background:${COLORS.card}">
      <p style="margin:0 0 20px;font-size:16px;line-height:24px">${escapeHtml(content.body)}</p>
      ${content.code === undefined ? "" : renderCode(content.code)}
      <a href="${escapeHtml(content.link)}" style="display:block;padding:18px;border-radius:20px;background:${COLORS.text};color:${COLORS.card};font-size:16px;font-weight:700;text-align:center;text-decoration:none">${escapeHtml(content.buttonLabel)}</a>
    </td></tr>
    <tr><td style="padding:16px 6px 0;font-size:13px;line-height:20px;color:${COLORS.muted}">${escapeHtml(content.footer)}</td></tr>
  </table>
</body>
</html>`;
}

function renderCode(code: string): string {
  return `<p style="margin:0 0 10px;padding:16px 8px;border-radius:15px;background:${COLORS.page};font-family:${CODE_FONT};font-size:28px;font-weight:700;letter-spacing:4px;text-align:center">${escapeHtml(code)}</p>`;
}
