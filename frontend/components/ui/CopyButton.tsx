import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';

import { Button } from './Button';

/** Copies `text` to the clipboard. It is disabled while `text` is empty. */
export function CopyButton({ label, text }: { label: string; text: string }): ReactNode {
  const [isCopied, setIsCopied] = useState(false);
  return (
    <Button
      label={isCopied ? 'Copied' : label}
      icon={isCopied ? 'checkmark' : 'copy-outline'}
      variant="secondary"
      isDisabled={text === ''}
      onPress={() => setStringAsync(text).then(setIsCopied)}
    />
  );
}
