import { buffer as readBuffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { startListening } from '../listen';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  receivedAt: Date;
}

export interface MailStandIn {
  port: number;
  messages: ReceivedMail[];
  /** While true, every message is refused with a temporary error. */
  isDown: boolean;
  /** Addresses that are refused as unknown, in a reply that names them. */
  unknownRecipients: Set<string>;
  stop(): void;
}

/** An SMTP server that keeps what it receives in memory. */
export async function startMailStandIn(port = 0): Promise<MailStandIn> {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onMailFrom(_address, _session, done) {
      const outage = Object.assign(new Error('Service unavailable'), { responseCode: 451 });
      done(standIn.isDown ? outage : null);
    },
    onRcptTo({ address }, _session, done) {
      const refusal = Object.assign(new Error(`<${address}>: User unknown`), { responseCode: 550 });
      done(standIn.unknownRecipients.has(address) ? refusal : null);
    },
    async onData(stream, session, done) {
      const content = await readBuffer(stream).catch(() => null);
      if (!content) return done(new Error('The client disconnected during the message'));
      const { subject = '', text = '' } = await PostalMime.parse(content);
      for (const { address } of session.envelope.rcptTo) {
        standIn.messages.push({ to: address, subject, text, receivedAt: new Date() });
      }
      done();
    },
  });
  // A client that is killed mid-conversation resets its connection.
  smtpServer.on('error', () => undefined);
  const standIn: MailStandIn = {
    port: await startListening(smtpServer.server, port),
    messages: [],
    isDown: false,
    unknownRecipients: new Set(),
    stop: () => smtpServer.close(),
  };
  return standIn;
}
