export interface PushMessage {
  title: string;
  body: string;
  /** The route that the message opens. */
  path: string;
}

export interface PushService {
  /** Resolves to `null` when registration is refused. */
  register(): Promise<string | null>;
  /** Returns a function that removes `listener`. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}

/** The service of a build that has no push vendor. */
export const disabledPushService: PushService = {
  register: async () => null,
  onMessage: () => () => {},
};
