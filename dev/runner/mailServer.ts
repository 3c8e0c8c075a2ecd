import {appendFileSync} from 'node:fs';
import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';

import type {StackSettings} from './stackSettings';

export interface ReceivedMail {
  recipient: string;
  subject: string;
  text: string;
}

/** Accepts every message, delivers none, and appends each to the mailbox file. */
export function startMailServer(
  settings: StackSettings,
  onMail?: (mail: ReceivedMail) => void,
): void {
  new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, acknowledge) {
      const message = await PostalMime.parse(await buffer(stream));
      const mail = {
        recipient: session.envelope.rcptTo.map(to => to.address).join(', '),
        subject: message.subject ?? '',
        text: message.text ?? '',
      };
      appendFileSync(settings.mailboxPath, `${JSON.stringify(mail)}\n`);
      onMail?.(mail);
      acknowledge();
    },
  }).listen(settings.smtpPort, '127.0.0.1');
}
