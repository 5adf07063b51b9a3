import { Socket } from 'node:net';
import { ChannelFailure } from './failure.js';

/** A password goes only over TLS, unless the operator's URL says `?requireTLS=false`. */
function mustEncrypt(smtpUrl) {
  const { password, searchParams } = new URL(smtpUrl);
  return password !== '' && searchParams.get('requireTLS') !== 'false';
}

/** Nodemailer gives a failed handshake the code of any other fault of the socket. */
function explained(error) {
  const isOfConnection = ['ESOCKET', 'ETLS'].includes(error.code);
  if (isOfConnection && /certificate/i.test(error.message)) {
    return new ChannelFailure(
      'The mail server’s certificate is expired, untrusted or for another host name',
    );
  }
  if (isOfConnection && /SSL routines/.test(error.message)) {
    return new ChannelFailure('The TLS handshake failed. Port 587 takes smtp://, and 465 smtps://');
  }
  return error.code === 'ETLS'
    ? new ChannelFailure('The mail server offers no STARTTLS, so nothing was sent to it')
    : error;
}

/** Plain text through the operator's mail server. */
export async function sendEmail({ settings }, { destination, message }, signal) {
  if (!settings.smtpUrl) throw new ChannelFailure('WATCHPOST_SMTP_URL is no longer set');
  // Loaded only now, so that a server that sends no mail does not hold it in memory.
  const { createTransport } = await import('nodemailer');
  const { hostname } = new URL(settings.publicUrl);
  // Nodemailer takes no signal, but it connects a socket that does.
  const socket = new Socket({ signal }).on('error', () => {});
  const requireTLS = mustEncrypt(settings.smtpUrl);
  const mail = {
    from: settings.mailFrom ?? { name: 'Watchpost', address: `watchpost@${hostname}` },
    to: { address: destination.address },
    subject: message.title,
    text: `${message.body}\n\n${message.url}\n`,
    // The same on every try, so that a mailbox can drop a repeat.
    messageId: `<${message.id}@${hostname}>`,
    priority: message.severity === 'critical' ? 'high' : 'normal',
    headers: { 'Auto-Submitted': 'auto-generated' },
  };
  try {
    await createTransport({ url: settings.smtpUrl, socket, requireTLS }).sendMail(mail);
  } catch (error) {
    throw explained(error);
  }
}
