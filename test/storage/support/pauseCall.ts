/** Holds the next call of `service[methodName]` until `resume` is called. */
export function pauseNextCall(service, methodName: string) {
  const method = service[methodName]
  let resume = () => {}
  const resumed = new Promise<void>((resolve) => (resume = resolve))
  const paused = new Promise<void>((signalPause) => {
    service[methodName] = async (...args) => {
      service[methodName] = method
      signalPause()
      await resumed
      return method(...args)
    }
  })
  return { paused, resume }
}
