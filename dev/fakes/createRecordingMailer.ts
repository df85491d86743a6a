import type { Mailer, MailMessage } from '@tallygrove/backend/mail/mailer';

export interface RecordingMailer extends Mailer {
  messages: MailMessage[];
}

export function createRecordingMailer(print: (text: string) => void): RecordingMailer {
  const messages: MailMessage[] = [];
  return {
    messages,
    async send(message) {
      messages.push(message);
      print(`\nEmail to ${message.to}: ${message.subject}\n${message.text}\n`);
    },
  };
}
