import { type ReactElement, useState } from 'react';
import { type MagicLinkVerification, useSendMagicLink } from '../../hooks/useMagicLink';
import { extractDigits } from '../../utils/extractDigits';
import { Button } from '../Button';
import { ErrorBanner } from '../ErrorState';
import { Row } from '../Row';
import { TextField } from '../TextField';
import { showToast } from '../toast';

const CODE_LENGTH = 6;

interface CodeFormProps {
  email: string;
  verification: MagicLinkVerification;
  onChangeEmail: () => void;
}

/** Takes the emailed code, for mail that is read on another device. */
export function CodeForm({ email, verification, onChangeEmail }: CodeFormProps): ReactElement {
  const [code, setCode] = useState('');
  const resendLink = useSendMagicLink();

  function changeCode(text: string): void {
    const newCode = extractDigits(text, CODE_LENGTH);
    if (newCode === code) return;
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) verification.mutate({ email, code: newCode });
    else verification.reset();
  }

  function resendEmail(): void {
    changeCode('');
    resendLink.mutate(email, { onSuccess: () => showToast({ message: 'We sent a new link.' }) });
  }

  return (
    <>
      <TextField
        label="6-digit code"
        placeholder="000000"
        isMonospaced
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={changeCode}
        accessory={
          <Button
            isCompact
            label="Sign in"
            disabled={code.length < CODE_LENGTH}
            isLoading={verification.isPending}
            onPress={() => verification.mutate({ email, code })}
          />
        }
      />
      <ErrorBanner error={verification.error ?? resendLink.error} />
      <Row justify="space-between">
        <Button variant="plain" label="Change email" onPress={onChangeEmail} />
        <Button
          variant="plain"
          label="Send again"
          isLoading={resendLink.isPending}
          onPress={resendEmail}
        />
      </Row>
    </>
  );
}
