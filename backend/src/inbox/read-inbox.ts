import type { InboxPage, Message } from '@petcare/domain/inbox/message';
import { and, desc, eq, exists, getTableColumns, lte, not, type SQL, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { z } from 'zod';

import { Refusal } from '../core/refusal';
import type { Database } from '../database/database';
import { messageReads, messages } from './tables';

export interface Reader {
  userId: string;
  now: number;
}

/** The last message of a page: its time in epoch milliseconds, then its id, which breaks ties. */
export const cursorSchema = z
  .templateLiteral([z.string().regex(/^-?\d{1,13}$/), '_', z.guid()], 'Use the nextCursor of the page before')
  .transform((cursor) => {
    const [time, id] = cursor.split('_');
    return { publishedAt: new Date(Number(time)).toISOString(), id };
  });

const isPublished = ({ now }: Reader): SQL => lte(messages.publishedAt, new Date(now));

const isRead = ({ userId }: Reader): SQL<boolean> =>
  exists(
    new QueryBuilder()
      .select({ one: sql`1` })
      .from(messageReads)
      .where(and(eq(messageReads.userId, userId), eq(messageReads.messageId, messages.id))),
  ).mapWith(Boolean);

export const countUnread = (database: Database, reader: Reader): Promise<number> =>
  database.$count(messages, and(isPublished(reader), not(isRead(reader))));

export async function readInboxPage(
  database: Database,
  reader: Reader,
  { cursor, limit }: { cursor?: z.output<typeof cursorSchema>; limit: number },
): Promise<InboxPage> {
  const { id, kind, titleTh, titleEn, publishedAt, sample } = messages;
  const rows = await database
    .select({ id, kind, titleTh, titleEn, publishedAt, sample, read: isRead(reader) })
    .from(messages)
    .where(
      and(
        isPublished(reader),
        cursor && sql`(${publishedAt}, ${id}) < (${cursor.publishedAt}, ${cursor.id})`,
      ),
    )
    .orderBy(desc(publishedAt), desc(id))
    .limit(limit + 1);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => ({ ...row, publishedAt: row.publishedAt.toISOString() })),
    nextCursor: last ? `${last.publishedAt.getTime()}_${last.id}` : null,
    unread: await countUnread(database, reader),
  };
}

export async function readMessage(database: Database, reader: Reader, id: string): Promise<Message> {
  const [message] = await database
    .select({ ...getTableColumns(messages), read: isRead(reader) })
    .from(messages)
    .where(and(eq(messages.id, id), isPublished(reader)));
  if (!message) throw new Refusal('NOT_FOUND', 'There is no such message.');
  return { ...message, publishedAt: message.publishedAt.toISOString() };
}
