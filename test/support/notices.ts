import { randomBytes } from 'node:crypto';

/** Gives a person's sign-in a push token. The result reads what was pushed to it. */
export async function listenForPush(
  server,
  person,
  token = `up${randomBytes(16).toString('hex')}`,
) {
  await person.call('setPushToken', { body: { token, appBuild: 2 } });
  return async () => {
    await server.runJobs();
    return server.push.sent.filter(message => message.token === token);
  };
}

export const missedBy = async person => (await person.call('listMissedNotices')).items;

export const kindsMissedBy = async person => (await missedBy(person)).map(notice => notice.kind);

export async function acknowledgeAll(person) {
  const ids = (await missedBy(person)).map(notice => notice.id);
  await person.call('acknowledgeNotices', { body: { ids } });
}

/** Oldest first, without sign-in codes. */
export const textsTo = (server, phone) =>
  server.sms
    .read(phone)
    .map(message => message.text)
    .filter(text => !/^\d{6}/.test(text))
    .reverse();
