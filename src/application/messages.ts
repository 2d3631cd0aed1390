import { saveMessageDraft } from '@/src/database/repositories/messages';
import type { NewPhoto } from '@/src/domain/new-photo';

import type { AppRuntime } from './app-runtime';
import { attachPhoto } from './photos';
import type { RecordKey } from './records';
import { writeChanges } from './write-changes';

/** Queues the message, and deletes the ticket's draft in the same transaction. */
export function sendTextMessage(runtime: AppRuntime, ticket: RecordKey, body: string): Promise<void> {
  return writeChanges(runtime, ticket.scopeId, async (writer) => {
    await writer.createRecord('message', { ticketId: ticket.id, body, photoId: null });
    await saveMessageDraft(writer.transaction, ticket.id, '');
  });
}

export function sendPhotoMessage(runtime: AppRuntime, ticket: RecordKey, photo: NewPhoto): Promise<void> {
  const photoId = runtime.services.generateId();
  return writeChanges(runtime, ticket.scopeId, async (writer) => {
    const messageId = await writer.createRecord('message', { ticketId: ticket.id, body: '', photoId });
    await attachPhoto(writer, { parentType: 'message', parentId: messageId }, photo, photoId);
  });
}
