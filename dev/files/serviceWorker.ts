import { DEVICE_PATH, ignoreMissing, readFile } from './opfs'

// Serves the private files, so that players and images can load file URIs as they do on a phone.

interface FetchEvent {
  request: Request
  respondWith(response: Promise<Response>): void
}

interface ExtendableEvent {
  waitUntil(task: Promise<void>): void
}

// TypeScript's WebWorker library cannot share a project with its DOM library.
declare const self: {
  clients: { claim(): Promise<void> }
  skipWaiting(): Promise<void>
  addEventListener(type: 'fetch', listener: (event: FetchEvent) => void): void
  addEventListener(type: 'install' | 'message', listener: (event: ExtendableEvent) => void): void
}

async function serveFile(request: Request): Promise<Response> {
  const file = await ignoreMissing(readFile(request.url))
  if (!file) return new Response(null, { status: 404 })

  const range = /^bytes=(\d+)-(\d*)$/.exec(request.headers.get('Range') ?? '')
  if (!range) return new Response(file, { headers: { 'Content-Length': String(file.size) } })

  const start = Number(range[1])
  const end = range[2] ? Math.min(Number(range[2]) + 1, file.size) : file.size
  if (start >= end) {
    return new Response(null, { status: 416, headers: { 'Content-Range': `bytes */${file.size}` } })
  }
  return new Response(file.slice(start, end, file.type), {
    status: 206,
    headers: {
      'Accept-Ranges': 'bytes',
      'Content-Length': String(end - start),
      'Content-Range': `bytes ${start}-${end - 1}/${file.size}`
    }
  })
}

self.addEventListener('install', (event) => event.waitUntil(self.skipWaiting()))

self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()))

self.addEventListener('fetch', (event) => {
  if (event.request.url.startsWith(`${location.origin}${DEVICE_PATH}/`)) {
    event.respondWith(serveFile(event.request))
  }
})
