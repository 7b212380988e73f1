import { type ApiErrorCode, getErrorCode } from './ApiError';
import { API_LIMITS } from './generated/limits';

export interface ErrorDescription {
  title: string;
  message: string;
}

const DEFAULT_DESCRIPTION: ErrorDescription = {
  title: 'Something went wrong',
  message: 'Please try again in a moment.',
};

export const SIGN_IN_FAILURE: ErrorDescription = {
  title: "We couldn't sign you in",
  message: 'Try again, or sign in by email.',
};

const DESCRIPTIONS: Partial<Record<ApiErrorCode, ErrorDescription>> = {
  offline: { title: "You're offline", message: 'Connect to the internet and try again.' },
  timeout: { title: 'That took too long', message: 'Check your connection and try again.' },
  unreachable: {
    title: "We can't reach Lotlight",
    message: 'Check your connection and try again.',
  },
  rateLimited: { title: 'Too many tries', message: 'Wait a few minutes, then try again.' },
  mailUnavailable: {
    title: "We couldn't send the email",
    message: 'Please try again in a few minutes.',
  },
  linkExpired: {
    title: 'That link has expired',
    message: 'A link and its code work once, for 15 minutes. Send yourself a new one.',
  },
  codeIncorrect: { title: "That code isn't right", message: 'Check it against the latest email.' },
  tooManyAttempts: {
    title: 'Too many wrong codes',
    message: 'Open the link in the email instead.',
  },
  identityRejected: SIGN_IN_FAILURE,
  providerDisabled: { title: "That sign-in isn't available", message: 'Sign in by email instead.' },
  providerUnavailable: {
    title: "That sign-in isn't responding",
    message: 'Try again in a moment, or sign in by email.',
  },
  zipNotAssigned: {
    title: "We can't find that ZIP code",
    message: 'Check the five digits and try again.',
  },
  savedLimitReached: {
    title: `You can save up to ${API_LIMITS.SavedReportList.savedReports.maxItems} reports`,
    message: 'Delete one from Saved to make room.',
  },
  subscriptionInUse: {
    title: 'That plan is on another account',
    message: "Sign in to the Lotlight account that has this phone's subscription.",
  },
  receiptInvalid: {
    title: "We couldn't verify that purchase",
    message: 'Tap Restore purchases, or ask the store for a refund.',
  },
  storeUnavailable: {
    title: "The store isn't answering",
    message: 'Your purchase is safe. Try again in a few minutes.',
  },
  storeNotConfigured: {
    title: "We can't check this store yet",
    message: 'Try again later, or ask the store for a refund.',
  },
  vinNotDecoded: {
    title: "We couldn't identify this vehicle",
    message:
      "Check each character. Vehicles not built for the US often aren't listed. This didn't use a search.",
  },
};

/** Returns the words that the user sees for a failed request. */
export function describeError(error: unknown): ErrorDescription {
  const code = getErrorCode(error);
  return (code && DESCRIPTIONS[code]) ?? DEFAULT_DESCRIPTION;
}
