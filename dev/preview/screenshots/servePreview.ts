import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import { BUILD_DIRECTORY } from './buildPreview';

/** Serves the exported preview on loopback until the process exits. Returns its address. */
export async function servePreview(): Promise<string> {
  const server = createServer((request, response) => {
    const filePath = join(BUILD_DIRECTORY, new URL(request.url ?? '/', 'http://host').pathname);
    const isAsset = statSync(filePath, { throwIfNoEntry: false })?.isFile();
    createReadStream(isAsset ? filePath : join(BUILD_DIRECTORY, 'index.html')).pipe(response);
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
