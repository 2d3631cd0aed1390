import { and, eq, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';

import {
  deleteDeviceValue,
  type DeviceValueDefinition,
  findDeviceValue,
  setDeviceValue,
} from './device-values';
import { addPhotos, type PhotoRow } from './photos';
import type { QueryExecutor } from '../local-database';
import { chatReadMarks } from '../schema/chat-read-marks';
import { localFiles } from '../schema/local-files';
import { messages, photos, type RowByEntity } from '../schema/records';

export type MessageRow = RowByEntity['message'];

/** A photo's record syncs after its message, so `photo` can be null although `photoId` is set. */
export type MessageWithPhoto = MessageRow & { photo: PhotoRow | null };

export type MessagePage = { messages: MessageWithPhoto[]; hasOlderMessages: boolean };

/** The tables that `listMessages` reads. */
export const MESSAGE_TABLES = [messages, photos, localFiles];

/** The server decides the order. A message that it has not received is newer than every other. */
export const NEWEST_MESSAGE_FIRST = sql`${messages.messageSeq} desc nulls first, ${messages.sentAt} desc`;

/** Returns the newest `limit` messages, newest first. */
export async function listMessages(
  executor: QueryExecutor,
  ticketId: string,
  limit: number,
): Promise<MessagePage> {
  const rows = await executor
    .select()
    .from(messages)
    .where(and(eq(messages.ticketId, ticketId), isNull(messages.deletedAt)))
    .orderBy(NEWEST_MESSAGE_FIRST)
    .limit(limit + 1);
  const pageRows = await addPhotos(executor, rows.slice(0, limit));
  return {
    messages: pageRows.map(({ photos: [photo = null], ...row }) => ({ ...row, photo })),
    hasOlderMessages: rows.length > limit,
  };
}

export async function markMessagesRead(
  executor: QueryExecutor,
  ticketId: string,
  messageSeq: number,
): Promise<void> {
  await executor
    .insert(chatReadMarks)
    .values({ ticketId, messageSeq })
    .onConflictDoUpdate({ target: chatReadMarks.ticketId, set: { messageSeq } });
}

function getDraftDefinition(ticketId: string): DeviceValueDefinition<string> {
  return { key: `messageDraft:${ticketId}`, schema: z.string() };
}

export async function findMessageDraft(executor: QueryExecutor, ticketId: string): Promise<string> {
  return (await findDeviceValue(executor, getDraftDefinition(ticketId))) ?? '';
}

export function saveMessageDraft(executor: QueryExecutor, ticketId: string, text: string): Promise<void> {
  const definition = getDraftDefinition(ticketId);
  return text === '' ? deleteDeviceValue(executor, definition) : setDeviceValue(executor, definition, text);
}
