/** How an alert leaves the server. */

export interface Push {
  userId: string;
  /** One for each of the user's devices that has granted permission. */
  pushTokens: string[];
  serviceId: string;
  serviceName: string;
  countryCode: string;
}

export interface PushSender {
  /** Gets each alert once. Nothing is sent again after a failure. */
  send(pushes: Push[]): Promise<void>;
}
