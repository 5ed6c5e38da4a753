export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>

/** Returns a function that runs tasks one at a time, in call order. A rejection stops no later task. */
export function createTaskQueue(): TaskQueue {
  let tail: Promise<void> = Promise.resolve()
  return (task) => {
    const result = tail.then(task)
    tail = ignoreRejection(result)
    return result
  }
}

/** For optional work, such as a cleanup that the next launch repeats. */
export async function ignoreRejection(promise: Promise<unknown>): Promise<void> {
  await promise.catch(() => undefined)
}
