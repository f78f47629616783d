import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const parseMail = async (stream, session) => {
  const { subject, text = '' } = await PostalMime.parse(await buffer(stream));
  return {
    recipient: session.envelope.rcptTo[0].address,
    subject,
    text,
    links: text.match(/https?:\/\/\S+/g) ?? [],
  };
};

/**
 * Starts an SMTP server on the loopback interface that delivers nothing.
 *
 * @param {{ port?: number, onMail: (mail: { recipient: string, subject: string, text: string, links: string[] }) => void }} options
 */
export const startMailReceiver = async ({ port = 0, onMail }) => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1000,
    onData: (stream, session, callback) =>
      parseMail(stream, session)
        .then(onMail)
        .then(() => callback(), callback),
  });
  smtpServer.on('error', error =>
    console.error(`SMTP receiver: ${error.message}`),
  );
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    port: listener.address().port,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
};
