import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import sirv from "sirv";

/** Serves a folder on a free loopback port until the process ends, and gives its address. */
export async function serve(folder: string): Promise<string> {
  const server = createServer(sirv(folder, { single: true }))
    .listen(0, "127.0.0.1")
    .unref();
  await once(server, "listening");
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
