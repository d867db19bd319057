import { parseShareCount } from '@egx/rules/share-count';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { setShareCount, useShareCount } from '../../stores/watchlist-store';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/text-field';

export function ShareCountForm({
  companyId,
  onSaved,
}: {
  companyId: string;
  onSaved: () => void;
}): ReactNode {
  const { t } = useLingui();
  const savedCount = useShareCount(companyId);
  const [text, setText] = useState(String(savedCount ?? ''));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const shareCount = parseShareCount(text);

  function saveShareCount(): void {
    setHasSubmitted(true);
    if (shareCount === null) return;
    setShareCount(companyId, shareCount === 0 ? undefined : shareCount);
    onSaved();
  }

  return (
    <>
      <TextField
        label={t`Number of shares`}
        hint={t`It stays on this phone. Leave it empty to remove it.`}
        error={
          hasSubmitted && shareCount === null
            ? t`Enter a whole number of up to 10 digits, such as 500.`
            : undefined
        }
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveShareCount}
        inputMode="numeric"
        enterKeyHint="done"
        maxLength={20}
        autoFocus
        selectTextOnFocus
      />
      <Button label={t`Save`} onPress={saveShareCount} />
    </>
  );
}
