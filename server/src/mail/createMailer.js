import nodemailer from 'nodemailer';

import { ApiError, createInputError } from '../http/errors.js';

// A member is waiting on the sign-in screen. nodemailer's defaults run to minutes.
const CONNECTION_TIMEOUT_MS = 5_000;
const SOCKET_TIMEOUT_MS = 10_000;

function isRecipientRejected(error) {
  return error.command === 'RCPT TO' && error.responseCode >= 500;
}

export function createMailer({ smtpUrl, from, logger }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    dnsTimeout: CONNECTION_TIMEOUT_MS,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });

  async function sendMail({ to, subject, text }) {
    try {
      await transport.sendMail({ from, to, subject, text });
    } catch (error) {
      // error.message quotes the SMTP reply, which often repeats the recipient's address.
      const { code, command, responseCode } = error;
      logger.error({ code, command, responseCode }, 'SMTP delivery failed');
      throw isRecipientRejected(error)
        ? createInputError('email', 'was rejected by the mail server')
        : new ApiError('mail_unavailable');
    }
  }

  return { sendMail, close: () => transport.close() };
}
