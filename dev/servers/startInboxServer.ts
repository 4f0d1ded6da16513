import escapeHtml from 'escape-html';
import express from 'express';
import { findSignInCode } from './findSignInCode';
import type { CaughtEmail, SmtpCatcher } from './SmtpCatcher';
import { startHttpServer, type HttpServer } from './startHttpServer';

const MAX_SHOWN_MESSAGE_COUNT = 50;
const REFRESH_INTERVAL_SECONDS = 5;

const STYLE = `
  :root { color-scheme: light dark; font: 15px/1.5 system-ui, sans-serif; }
  body { max-width: 44rem; margin: 2rem auto; padding: 0 1rem; }
  article { border-top: 1px solid GrayText; padding: 1rem 0; }
  h2 { font-size: 1.1rem; margin: 0; }
  p, pre { margin: 0.5rem 0; font: inherit; white-space: pre-wrap; overflow-wrap: anywhere; }
  code { font-size: 2rem; letter-spacing: 0.15em; user-select: all; }
  a { margin-right: 1rem; }`;

function renderMessage(message: CaughtEmail, messageIndex: number): string {
  const code = findSignInCode(message);
  const time = new Date(message.receivedAt).toLocaleTimeString();
  const attachmentLinks = message.attachments.map(
    ({ filename }, index) =>
      `<a href="/messages/${messageIndex}/attachments/${index}">${escapeHtml(filename ?? 'Attachment')}</a>`,
  );
  return `<article>
    <h2>${escapeHtml(message.subject ?? '')}</h2>
    <p>To ${escapeHtml(message.recipients.join(', '))} at ${time}</p>
    ${code ? `<code>${code}</code>` : `<pre>${escapeHtml(message.text ?? '')}</pre>`}
    <p>${attachmentLinks.join('')}<a href="/messages/${messageIndex}">Download as .eml</a></p>
  </article>`;
}

function renderPage(messages: CaughtEmail[]): string {
  const articles = messages
    .map(renderMessage)
    .slice(-MAX_SHOWN_MESSAGE_COUNT)
    .reverse();
  return `<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta http-equiv="refresh" content="${REFRESH_INTERVAL_SECONDS}">
    <title>Caught e-mails</title>
    <style>${STYLE}</style>
    <h1>Caught e-mails</h1>
    ${articles.join('') || '<p>Nothing yet. Ask for a sign-in code in Chancery, and it appears here.</p>'}`;
}

/** Serves a page with the newest messages of `smtp`. */
export function startInboxServer(
  smtp: SmtpCatcher,
  port?: number,
): Promise<HttpServer> {
  const app = express()
    .get('/', (_request, response) => response.send(renderPage(smtp.messages)))
    .get('/messages/:messageIndex', ({ params }, response, next) => {
      const message = smtp.messages[Number(params.messageIndex)];
      return message
        ? response.attachment('message.eml').send(message.raw)
        : next();
    })
    .get(
      '/messages/:messageIndex/attachments/:index',
      ({ params }, response, next) => {
        const attachment =
          smtp.messages[Number(params.messageIndex)]?.attachments[
            Number(params.index)
          ];
        return attachment
          ? response
              .attachment(attachment.filename ?? 'attachment')
              .send(Buffer.from(attachment.content as ArrayBuffer))
          : next();
      },
    );
  return startHttpServer(app, port);
}
