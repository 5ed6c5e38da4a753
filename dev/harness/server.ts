import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import path from 'node:path'
import { build } from 'esbuild'
import { WORKER_BUILD_OPTIONS } from '../commands/buildWorkers'

const PAGE_HTML = '<!doctype html><input type="file"><script src="/page.js"></script>'

/** Bundles the harness page and the workers in memory, and serves them on a free loopback port. */
export async function startServer(): Promise<{ url: string; close(): void }> {
  const { entryPoints, outdir } = WORKER_BUILD_OPTIONS
  const { outputFiles } = await build({
    ...WORKER_BUILD_OPTIONS,
    entryPoints: { ...entryPoints, page: 'harness/page.ts' },
    write: false
  })
  const server = createServer(({ url = '/' }, response) => {
    const script = outputFiles.find((file) => file.path === path.join(outdir, url))
    if (script) response.writeHead(200, { 'Content-Type': 'text/javascript' }).end(script.contents)
    else if (url === '/') response.writeHead(200, { 'Content-Type': 'text/html' }).end(PAGE_HTML)
    else response.writeHead(404).end()
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  // The server must not keep the process alive when the browser fails to launch.
  server.unref()
  const { port } = server.address() as AddressInfo
  return { url: `http://127.0.0.1:${port}`, close: () => void server.close() }
}
