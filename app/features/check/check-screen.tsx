import { MAX_MESSAGE_LENGTH } from '@egx/rules/message-check';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { setCheckedMessage, useCheckedMessage } from '../../stores/checked-message';
import { BackHeader } from '../../ui/header';
import { Screen, ScreenScroll } from '../../ui/screen';
import { Answer } from './answer';
import { useIncomingShare } from './incoming-share';
import { MessageForm } from './message-form';

export function CheckScreen(): ReactNode {
  const { t } = useLingui();
  const { text } = useCheckedMessage();
  const navigation = useNavigation();
  useIncomingShare();
  useEffect(() => navigation.addListener('beforeRemove', () => setCheckedMessage('')), [navigation]);
  return (
    <Screen>
      <BackHeader title={t`Check a message`} />
      <ScreenScroll key={text}>
        <FormOrAnswer text={text} />
      </ScreenScroll>
    </Screen>
  );
}

function FormOrAnswer({ text }: { text: string }): ReactNode {
  // A long message is not cut, since its end could contradict its start.
  const [isEditing, setIsEditing] = useState(text === '' || text.length > MAX_MESSAGE_LENGTH);

  function submitMessage(newText: string): void {
    setCheckedMessage(newText);
    setIsEditing(false);
  }

  return isEditing ? (
    <MessageForm initialText={text} onSubmit={submitMessage} />
  ) : (
    <Answer text={text} onEdit={() => setIsEditing(true)} />
  );
}
