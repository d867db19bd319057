import { MAX_MESSAGE_LENGTH } from '@egx/rules/message-check';
import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';

interface MessageFormProps {
  initialText: string;
  onSubmit: (text: string) => void;
}

export function MessageForm({ initialText, onSubmit }: MessageFormProps): ReactNode {
  const { t } = useLingui();
  const [text, setText] = useState(initialText);
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;
  return (
    <>
      <Text color="muted">{t`Paste what you heard about a stock. We compare it with the exchange's filings and the press.`}</Text>
      <TextField
        autoFocus
        multiline
        label={t`Message`}
        characterLimit={isTooLong ? MAX_MESSAGE_LENGTH : undefined}
        error={
          isTooLong ? t`This message is too long. Keep only the news that you want to check.` : undefined
        }
        value={text}
        onChangeText={setText}
      />
      <Button label={t`Check`} disabled={isTooLong || text.trim() === ''} onPress={() => onSubmit(text)} />
      <Row gap="xs" justify="center">
        <Icon source={Lock} size={14} color="muted" />
        <Text variant="caption" color="muted">{t`We do not store or log your message.`}</Text>
      </Row>
    </>
  );
}
