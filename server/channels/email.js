import { Socket } from 'node:net';
import { ChannelFailure } from './failure.js';

/** Plain text through the operator's mail server. */
export async function sendEmail({ settings }, { destination, message }, signal) {
  if (!settings.smtpUrl) throw new ChannelFailure('WATCHPOST_SMTP_URL is no longer set');
  // Loaded only now, so that a server that sends no mail does not hold it in memory.
  const { createTransport } = await import('nodemailer');
  const { hostname } = new URL(settings.publicUrl);
  // Nodemailer takes no signal, but it connects a socket that does.
  const socket = new Socket({ signal }).on('error', () => {});
  await createTransport({ url: settings.smtpUrl, socket }).sendMail({
    from: settings.mailFrom ?? { name: 'Watchpost', address: `watchpost@${hostname}` },
    to: { address: destination.address },
    subject: message.title,
    text: `${message.body}\n\n${message.url}\n`,
    // The same on every try, so that a mailbox can drop a repeat.
    messageId: `<${message.id}@${hostname}>`,
    priority: message.severity === 'critical' ? 'high' : 'normal',
    headers: { 'Auto-Submitted': 'auto-generated' },
  });
}
