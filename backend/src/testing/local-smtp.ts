import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

export interface Mail {
  from: string;
  to: string[];
  body: string;
}

export interface LocalSmtp {
  url: string;
  mails: Mail[];
  /** The code in the latest mail to this address. */
  codeFor: (email: string) => string;
  close: () => Promise<void>;
}

function bodyOf(message: string): string {
  const body = message.slice(message.indexOf('\r\n\r\n') + 4);
  return message.includes('Content-Transfer-Encoding: base64')
    ? Buffer.from(body, 'base64').toString()
    : body.replaceAll('=\r\n', '');
}

/** A real mail server on loopback that keeps what it is sent. It turns away any address that starts with "bounce". */
export async function startLocalSmtp(): Promise<LocalSmtp> {
  const mails: Mail[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('bounce') ? new Error(`No mailbox ${address}`) : null),
    async onData(stream, { envelope: { mailFrom, rcptTo } }, done) {
      const body = bodyOf(await text(stream));
      mails.push({ from: mailFrom ? mailFrom.address : '', to: rcptTo.map(({ address }) => address), body });
      done();
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    codeFor: (email) => /\d{6}/.exec(mails.findLast(({ to }) => to.includes(email))!.body)![0],
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
