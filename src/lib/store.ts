/** The shape that `useSyncExternalStore` reads. */
export interface Store<State> {
  getState(): State
  /** Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void
}

export abstract class BaseStore<State> implements Store<State> {
  private readonly listeners = new Set<() => void>()

  protected constructor(protected state: State) {}

  readonly getState = (): State => this.state

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  protected setState(changes: Partial<State>): void {
    this.state = { ...this.state, ...changes }
    this.listeners.forEach((listener) => listener())
  }
}
