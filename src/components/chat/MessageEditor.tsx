import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { updateRecord } from '@/src/application/records';
import type { MessageRow } from '@/src/database/repositories/messages';
import { useAction } from '@/src/hooks/useAction';
import { useDiscardPrompt } from '@/src/hooks/useDiscardPrompt';
import { useRuntime } from '@/src/hooks/useRuntime';

import { MessageInput } from './MessageInput';
import { AppText } from '../ui/AppText';
import { CircleButton } from '../ui/CircleButton';

type Props = { message: MessageRow; onClose: () => void };

export function MessageEditor({ message, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [text, setText] = useState(message.body);
  const save = useAction(async (body: string) => {
    await updateRecord(runtime, 'message', message, { body });
    onClose();
  });
  useDiscardPrompt(text !== message.body);

  return (
    <>
      <AppText variant="label" color="action">
        {t('tickets.chat.edit')}
      </AppText>
      <MessageInput
        text={text}
        leading={<CircleButton icon="x" label={t('common.cancel')} onPress={onClose} />}
        submitLabel={t('common.save')}
        submitIcon="check"
        autoFocus
        onChangeText={setText}
        onSubmit={() => save.run(text)}
      />
    </>
  );
}
