import { type ReactElement, useState } from 'react';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useSendMagicLink } from '../../hooks/useMagicLink';
import { getErrorCode } from '../../services/api/ApiError';
import { Button } from '../Button';
import { ErrorBanner } from '../ErrorState';
import { TextField } from '../TextField';

interface EmailFormProps {
  initialEmail: string;
  onSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onSent }: EmailFormProps): ReactElement {
  const [text, setText] = useState(initialEmail);
  const isNarrow = useIsNarrow();
  const sendLink = useSendMagicLink();
  const isAddressInvalid = getErrorCode(sendLink.error) === 'invalidRequest';

  function submitEmail(): void {
    const email = text.trim();
    if (!sendLink.isPending) sendLink.mutate(email, { onSuccess: () => onSent(email) });
  }

  const sendButton = (
    <Button
      isCompact={!isNarrow}
      label="Send link"
      isLoading={sendLink.isPending}
      onPress={submitEmail}
    />
  );

  return (
    <>
      <TextField
        label="Email"
        isLabelHidden
        placeholder="you@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        value={text}
        error={isAddressInvalid ? 'Enter an email address, like you@example.com.' : null}
        onChangeText={newText => {
          setText(newText);
          if (sendLink.isError) sendLink.reset();
        }}
        onSubmitEditing={submitEmail}
        accessory={!isNarrow && sendButton}
      />
      {isNarrow && sendButton}
      {!isAddressInvalid && <ErrorBanner error={sendLink.error} />}
    </>
  );
}
