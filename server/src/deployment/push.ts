import { randomBytes } from 'node:crypto';
import { request } from 'undici';
import { createNtfy, type NtfySettings } from '../gateways/ntfy';
import { CheckError, type Check } from './check';

// Just above ntfy's default of 100 new topics from one address.
const TOPIC_COUNT = 110;
const TEST_TEXT = 'Deployment check';

const generateTopic = () => `up${randomBytes(16).toString('hex')}`;

async function checkPush(settings: NtfySettings): Promise<string> {
  const gateway = createNtfy(settings);
  const publishTo = (token: string) =>
    gateway.send({ token, title: 'Huacal', body: TEST_TEXT, isUrgent: false, data: {} });
  const topic = generateTopic();
  const topicUrl = `${settings.url.replace(/\/+$/, '')}/${topic}`;

  await publishTo(topic);
  const poll = await request(`${topicUrl}/json?poll=1`);
  if (!(await poll.body.text()).includes(TEST_TEXT)) {
    throw new CheckError(
      `A phone could not read the message back (HTTP ${poll.statusCode}).`,
      "Run ntfy access everyone 'up*' read-only, and set cache-file.",
    );
  }

  const anonymousPost = await request(topicUrl, { method: 'POST', body: TEST_TEXT });
  await anonymousPost.body.dump();
  if (anonymousPost.statusCode < 300) {
    throw new CheckError(
      'Anyone can publish to a phone.',
      'Set auth-file and auth-default-access: deny-all, and give everyone read-only access.',
    );
  }

  for (let count = 1; count < TOPIC_COUNT; count++) {
    await publishTo(generateTopic()).catch((error: Error) => {
      throw new CheckError(
        `After ${count} phones, ${error.message.trim()}`,
        "Copy the limits in docs/operating.md to ntfy's server.yml, and restart ntfy.",
      );
    });
  }
  return `A message was published and read back, and ntfy took ${TOPIC_COUNT} new topics.`;
}

export const createPushCheck = (settings: NtfySettings): Check => ({
  name: 'Push',
  run: () => checkPush(settings),
  defaultFix:
    "Start ntfy at NTFY_URL. NTFY_TOKEN must belong to a user who may write to the topics 'up*'.",
});
