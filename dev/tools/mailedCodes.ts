import type { DevClient } from './devClient';

/** Returns the newest code mailed to `recipient` that has `groupCount` groups of 4 characters. */
export async function readMailedCode(
  server: DevClient,
  recipient: string,
  groupCount = 2,
): Promise<string> {
  const { items } = await server.request<{ items: { text: string }[] }>(
    'GET',
    `/dev/mail?recipient=${encodeURIComponent(recipient)}`,
  );
  const pattern = new RegExp(`^\\w{4}(?:-\\w{4}){${groupCount - 1}}$`, 'm');
  const code = items.flatMap(({ text }) => text.match(pattern) ?? []).at(-1);
  if (!code) throw new Error(`No code was mailed to recipient=${recipient}`);
  return code;
}
