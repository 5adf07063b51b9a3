import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * An SMTP server on loopback that wants a password. Set `isStuck` to have it never greet. `tls`
 * gives it `{key, cert, secure}`; without, its address allows the password in clear.
 */
export async function startMailbox(t, { tls } = {}) {
  const mailbox = { mails: [], isStuck: false, connections: 0, signIns: [] };
  const server = new SMTPServer({
    ...(tls ?? { disabledCommands: ['STARTTLS'] }),
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, greet) {
      mailbox.connections += 1;
      if (!mailbox.isStuck) greet();
    },
    onAuth({ username, password }, { secure }, done) {
      mailbox.signIns.push({ secure });
      if (password === 'p@ss') done(null, { user: username });
      else done(new Error('Wrong password'));
    },
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      mailbox.mails.push({ ...(await simpleParser(stream)), recipients });
      done();
    },
  });
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  t.after(() => server.close());
  mailbox.address = `watchpost:p%40ss@127.0.0.1:${listener.address().port}`;
  mailbox.env = {
    WATCHPOST_SMTP_URL: `smtp://${mailbox.address}?requireTLS=false`,
    WATCHPOST_MAIL_FROM: 'Watchpost <alerts@example.com>',
  };
  return mailbox;
}

export const codeIn = ({ text }) => /code (\d{8})/.exec(text)[1];
