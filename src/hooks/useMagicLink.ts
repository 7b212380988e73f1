import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { showToast } from '../components/toast';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { createApiClient } from '../services/api/createApiClient';
import type { MagicLinkCredentials } from '../services/api/generated/schema';

const SIGN_IN_LINK = /\/auth\/open\?(?:.*&)?token=([\w-]+)/;

export type MagicLinkVerification = UseMutationResult<void, Error, MagicLinkCredentials>;

export function useSendMagicLink(): UseMutationResult<void, Error, string> {
  const { apiUrl } = useServices();
  return useMutation({
    mutationFn: email => createApiClient(apiUrl).post('/auth/magic', { body: { email } }),
  });
}

/** Signs in with an emailed code, or with the token of a sign-in link that opens the app. */
export function useMagicLinkVerification(): MagicLinkVerification {
  const { apiUrl, links } = useServices();
  const { account, startSession } = useSession();
  const verification = useMutation({
    mutationFn: async (body: MagicLinkCredentials) =>
      startSession(await createApiClient(apiUrl).post('/auth/verify', { body })),
  });

  const handleLink = useEffectEvent((url: string) => {
    const token = SIGN_IN_LINK.exec(url)?.[1];
    if (token === undefined) return;
    if (account) showToast({ message: "You're already signed in." });
    // A token works once, so a second tap on the link would report it as expired.
    else if (!verification.isPending) verification.mutate({ token });
  });
  useEffect(() => links.subscribe(url => handleLink(url)), [links]);

  return verification;
}
