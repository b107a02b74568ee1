/** The listeners of one event. */
export class ListenerSet<Arguments extends unknown[]> {
  private readonly listeners = new Set<(...args: Arguments) => void>();

  /** Returns the function that unsubscribes. */
  readonly subscribe = (listener: (...args: Arguments) => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(...args: Arguments): void {
    for (const listener of [...this.listeners]) listener(...args);
  }
}
