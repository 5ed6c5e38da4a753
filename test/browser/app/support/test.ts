import { test as baseTest, expect } from '@playwright/test'

export { expect }

/** Fails a test whose page throws an uncaught error or requests anything outside the preview. */
export const test = baseTest.extend({
  context: async ({ context, baseURL }, runTest) => {
    const pageErrors: string[] = []
    const externalUrls: string[] = []
    const previewOrigin = new URL(baseURL).origin

    context.on('weberror', (webError) =>
      pageErrors.push(webError.error().stack || webError.error().message)
    )
    await context.route(
      (url) => url.origin !== previewOrigin,
      (route) => {
        externalUrls.push(route.request().url())
        return route.abort()
      }
    )
    // Metro's sockets are left unconnected, so that editing a file does not reload a running test.
    await context.routeWebSocket(/\/(hot|message)\b/, () => {})

    await runTest(context)

    expect(pageErrors, 'uncaught page errors').toEqual([])
    expect(externalUrls, 'requests outside the preview').toEqual([])
  }
})
