export const rateLimits = {
  /** A first sync takes about one request a farm. */
  requestsPerUserPerMinute: 6000,
  /** Routes that need no sign-in are counted by address, which a whole office may share. */
  requestsPerClientPerMinute: 1200,
  /** Each of the map's routes is counted by itself. A screenful is about 20 tiles. */
  mapTilesPerUserPerMinute: 3000,
  mapLookupsPerUserPerMinute: 300,
  codesPerAddressPerHour: 5,
  /** A room of farmers at a training session signs in over one connection. */
  codesPerClientPerHour: 100,
  wrongCodesPerAddressPerHour: 10,
  wrongInvitesPerUserPerHour: 20,
  /** From one sender to one recipient. Further alerts show in the app only. */
  alertsPerPairPerHour: 200,
  supportRequestsPerUserPerHour: 10,
};

export type RateLimits = typeof rateLimits;
