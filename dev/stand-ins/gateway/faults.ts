/** Switches that make the gateway misbehave. Each stays set until it is changed. */
export interface GatewayFaults {
  /** Every API request gets a 503 and has no effect. */
  isDown: boolean;
  /** The status that every charge ends in, whatever its card. */
  forcedStatus: 'failed' | 'processing' | null;
  /** A payment is created or charged, then its reply never comes or its connection is closed. */
  replyFault: 'timeout' | 'disconnect' | null;
  /** `hold` keeps webhooks for `releaseWebhooks`. `repeat` sends each one three times at once. */
  webhookMode: 'deliver' | 'hold' | 'repeat' | 'drop';
  /** A card that the member asked to save comes back as `on_session`. */
  downgradesSavedCards: boolean;
}

export const NO_GATEWAY_FAULTS: Readonly<GatewayFaults> = {
  isDown: false,
  forcedStatus: null,
  replyFault: null,
  webhookMode: 'deliver',
  downgradesSavedCards: false,
};
