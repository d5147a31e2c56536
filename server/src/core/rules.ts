/** Timers and limits that an operator may change. Each one's setting is its name in SNAKE_CASE. */
export const defaultRules = {
  codeCountries: ['MX', 'US', 'CA'],
  codeMinutes: 10,
  codeGuesses: 5,
  codesPerNumberPerHour: 5,
  codesPerNumberAndNetworkPerDay: 15,
  codesPerNetworkPerHour: 300,
  codesToNewNumbersPerDay: 2_000,
  accessTokenMinutes: 15,
  idleSignInDays: 365,
  deletionDays: 30,
  requestsPerPersonPerMinute: 1_200,
  requestsPerNetworkPerMinute: 6_000,
  socketMessagesPerMinute: 600,

  commissionBasisPoints: 1_000,
  deliveryRadiusMeters: 8_000,
  driverRadiusMeters: 5_000,
  cashLimitCents: 300_000,
  storeAnswerMinutes: 10,
  extraPrepMinutes: 10,
  timeoutsToClose: 2,
  pauseMinutes: 30,
  stalePositionMinutes: 2,
  silentDriverMinutes: 10,
  latePreparingMinutes: 60,
  noDriverMinutes: 45,
  doorMeters: 150,
  doorWaitMinutes: 10,
  lateDeliveryMinutes: 60,
  handoverAnswerHours: 24,

  smsFallbackSeconds: 60,
  fallbackTextsPerDay: 2_000,
  ringSeconds: 30,
};

export type Rules = typeof defaultRules;
