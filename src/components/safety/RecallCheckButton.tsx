import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { setStringAsync } from 'expo-clipboard';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { Button } from '../Button';
import { showToast } from '../toast';

const NHTSA_RECALLS_URL = 'https://www.nhtsa.gov/recalls';

interface RecallCheckButtonProps {
  vin: string;
}

/** Copies `vin` and opens NHTSA's lookup. The URL omits the VIN, so only the user can share it. */
export function RecallCheckButton({ vin }: RecallCheckButtonProps): ReactElement {
  const openUrl = useOpenUrl();

  async function openRecallCheck(): Promise<void> {
    const isCopied = await setStringAsync(vin).catch(() => false);
    showToast(
      isCopied
        ? { message: "VIN copied. Paste it on NHTSA's page." }
        : { message: `We couldn't copy the VIN. Enter ${vin}.`, isError: true },
    );
    openUrl(NHTSA_RECALLS_URL);
  }

  return (
    <Button
      variant="secondary"
      icon={ExternalLink}
      label="Copy VIN, check at NHTSA"
      onPress={openRecallCheck}
    />
  );
}
