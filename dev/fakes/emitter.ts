interface Emitter<Event> {
  /** Returns the unsubscribe function. */
  subscribe: (handler: (event: Event) => void) => () => void;
  emit: (event: Event) => void;
  hasHandlers: () => boolean;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const handlers = new Set<(event: Event) => void>();

  return {
    subscribe(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
    emit: (event) => [...handlers].forEach((handler) => handler(event)),
    hasHandlers: () => handlers.size > 0,
  };
}
