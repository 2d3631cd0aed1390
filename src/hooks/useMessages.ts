import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { logUnexpectedError } from '@/src/api/errors';
import { sendTextMessage } from '@/src/application/messages';
import type { RecordKey } from '@/src/application/records';
import {
  findMessageDraft,
  listMessages,
  markMessagesRead,
  MESSAGE_TABLES,
  type MessagePage,
  type MessageRow,
  saveMessageDraft,
} from '@/src/database/repositories/messages';

import { useAction } from './useAction';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useMemberNames } from './useMemberships';
import { useRuntime } from './useRuntime';

type MessageDraft = { text: string; setText: (text: string) => void; send: () => void };

export function useMessages(ticketId: string, limit: number): UseQueryResult<MessagePage> {
  return useDatabaseQuery({
    key: ['messages', ticketId, limit],
    tables: MESSAGE_TABLES,
    keepsPreviousData: true,
    read: (executor) => listMessages(executor, ticketId, limit),
  });
}

/** A support scope has no memberships, so its messages carry their author's name. */
export function useMessageAuthorNames(scopeId: string): (message: MessageRow) => string {
  const getMemberName = useMemberNames(scopeId);
  return ({ authorName, authorId }) => authorName ?? getMemberName(authorId);
}

export function useTicketRoom(ticketId: string): void {
  const { syncEngine } = useRuntime();
  useEffect(() => syncEngine.joinTicketRoom(ticketId), [syncEngine, ticketId]);
}

/** Marks `messages`, which are newest first, as read while no other screen covers the chat. */
export function useReadMark(ticketId: string, messages: readonly MessageRow[]): void {
  const { database } = useRuntime();
  const isFocused = useIsFocused();
  const messageSeq = messages.find((message) => message.messageSeq !== null)?.messageSeq;

  useEffect(() => {
    if (isFocused && messageSeq) {
      markMessagesRead(database, ticketId, messageSeq).catch(logUnexpectedError);
    }
  }, [database, isFocused, messageSeq, ticketId]);
}

/** The unsent text of a chat. Every change is stored, because the system can end the app without notice. */
export function useMessageDraft(ticket: RecordKey): MessageDraft {
  const runtime = useRuntime();
  const { data: storedText } = useDatabaseQuery({
    key: ['messageDraft', ticket.id],
    // Read once: `typedText` holds every later value.
    tables: [],
    read: (executor) => findMessageDraft(executor, ticket.id),
  });
  const [typedText, setTypedText] = useState<string>();
  const text = typedText ?? storedText ?? '';

  function setText(newText: string): void {
    setTypedText(newText);
    saveMessageDraft(runtime.database, ticket.id, newText).catch(logUnexpectedError);
  }

  const send = useAction(async (body: string) => {
    // Clearing after the write would remove what the user has typed meanwhile.
    setTypedText('');
    try {
      await sendTextMessage(runtime, ticket, body);
    } catch (error) {
      setTypedText((laterText = '') => body + laterText);
      throw error;
    }
  });

  return { text, setText, send: () => send.run(text) };
}
