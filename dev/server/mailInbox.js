import { once } from 'node:events';

import { ONE_TIME_CODE_LENGTH } from '@leeway/domain';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const CODE_PATTERN = new RegExp(`\\b\\d{${ONE_TIME_CODE_LENGTH}}\\b`);

/** Starts an SMTP server on loopback that keeps every message in memory and delivers none. */
export async function startMailInbox({ port = 0, onMessage, ...smtpOptions } = {}) {
  const messages = [];

  async function storeMessage(stream, { envelope }) {
    const { subject, text } = await simpleParser(stream);
    const email = envelope.rcptTo[0].address;
    const message = { email, subject, text, code: CODE_PATTERN.exec(text)?.[0] };
    messages.push(message);
    onMessage?.(message);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, callback) {
      storeMessage(stream, session).then(() => callback(), callback);
    },
    ...smtpOptions,
  });
  // A sender that resets its connection is reported as a server error, which would end the process.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    /** Returns the latest message to email, or the latest of all without email. */
    findLatestMessage: (email) =>
      messages.findLast((message) => !email || message.email === email.trim().toLowerCase()),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
