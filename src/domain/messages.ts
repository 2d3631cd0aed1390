import dayjs from 'dayjs';

import type { Message } from '@/src/api/generated/types.gen';

const MAX_EXCERPT_LENGTH = 80;

type MessageOrigin = Pick<Message, 'authorId' | 'sentAt'>;

/** A group is the consecutive messages of one author in one minute. They share a caption and an avatar. */
export type ThreadEntry<Item> = {
  message: Item;
  /** The start of the day under whose header the message appears. */
  dayStartMs: number;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
};

type ReadState = {
  lastMessage: { authorId: string; messageSeq: number | null } | null;
  lastReadMessageSeq: number | null;
};

function isSameGroup(message: MessageOrigin, other: MessageOrigin | undefined): boolean {
  return message.authorId === other?.authorId && dayjs(message.sentAt).isSame(other.sentAt, 'minute');
}

/** `messages` and the result are newest first. */
export function buildThread<Item extends MessageOrigin>(messages: readonly Item[]): ThreadEntry<Item>[] {
  const oldestFirst = [...messages].reverse();
  const entries: ThreadEntry<Item>[] = [];
  let dayStartMs = 0;
  for (const [index, message] of oldestFirst.entries()) {
    // A pending message is last even if it was written on an earlier day, whose header must not repeat.
    dayStartMs = Math.max(dayStartMs, dayjs(message.sentAt).startOf('day').valueOf());
    entries.push({
      message,
      dayStartMs,
      isFirstInGroup: !isSameGroup(message, oldestFirst[index - 1]),
      isLastInGroup: !isSameGroup(message, oldestFirst[index + 1]),
    });
  }
  return entries.reverse();
}

export function hasUnreadMessage({ lastMessage, lastReadMessageSeq }: ReadState, userId: string): boolean {
  if (lastMessage === null || lastMessage.authorId === userId) {
    return false;
  }
  return (lastMessage.messageSeq ?? 0) > (lastReadMessageSeq ?? 0);
}

/** The text is a message's only editable field, so every version after the first is an edit. */
export function isEditedMessage({ version, isPending }: { version: number; isPending: boolean }): boolean {
  return version > 1 || (version === 1 && isPending);
}

/** Returns the start of `body` on one line. */
export function getMessageExcerpt(body: string): string {
  const characters = [...body.replace(/\s+/g, ' ')];
  const ellipsis = characters.length > MAX_EXCERPT_LENGTH ? '…' : '';
  return characters.slice(0, MAX_EXCERPT_LENGTH).join('') + ellipsis;
}
