import type { DevClient } from './devClient';

/** Returns the code in the latest message to `recipient` whose subject matches `subjectPattern`. */
export async function readMailedCode(
  server: DevClient,
  recipient: string,
  subjectPattern = /./,
): Promise<string> {
  const { items } = await server.request<{ items: { subject: string; text: string }[] }>(
    'GET',
    `/dev/mail?recipient=${encodeURIComponent(recipient)}`,
  );
  const message = items.findLast(({ subject }) => subjectPattern.test(subject));
  const code = message?.text.match(/^\w{4}-\w{4}$/m)?.[0];
  if (!code) throw new Error(`No code was mailed to recipient=${recipient}`);
  return code;
}
