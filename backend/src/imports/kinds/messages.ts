import { sameValue } from '@petcare/domain/admin/changes';
import { type MessageFacts, messageFactsSchema } from '@petcare/domain/inbox/message';
import { eq } from 'drizzle-orm';

import type { Database } from '../../database/database';
import { messages } from '../../inbox/tables';
import { BadInput, quoted } from '../bad-input';
import type { ImportRun } from '../import-run';
import { choiceOf, readRef } from '../sheets/cell-readers';
import { instantOf } from '../sheets/date-readers';
import { defineSheet } from '../sheets/sheet-kind';
import { START_OF_DAY, writeInstant } from './day-ends';
import { saveEach } from './save-each';

interface MessageLine {
  ref: string;
  /** Without the fields whose columns the sheet lacks, which stay as they are. */
  stated: Partial<MessageFacts>;
}

const readKind = choiceOf({
  news: ['ข่าว', 'ข่าวสาร'],
  product: ['products', 'สินค้า'],
  event: ['events', 'กิจกรรม'],
});

const NEW_MESSAGE = { kind: 'news', titleTh: '', titleEn: '', bodyTh: '', bodyEn: '' };

async function saveLine(transaction: Database, { ref, stated }: MessageLine, run: ImportRun): Promise<void> {
  const [before] = await transaction
    .select()
    .from(messages)
    .where(eq(messages.ref, ref))
    .for('no key update');
  if (before?.sample) throw new BadInput(`ref: ${quoted(ref)} belongs to a sample message. Choose another`);
  const facts = messageFactsSchema.parse({
    ...(before ?? NEW_MESSAGE),
    publishedAt: (before?.publishedAt ?? new Date(run.now)).toISOString(),
    ...stated,
  });
  const columns = { ...facts, ref, publishedAt: new Date(facts.publishedAt) };
  if (before && sameValue(before, { ...before, ...columns })) return run.count('unchanged');
  await transaction
    .insert(messages)
    .values(columns)
    .onConflictDoUpdate({ target: messages.ref, set: columns });
  run.count(before ? 'updated' : 'added');
}

export const messageSheet = defineSheet({
  columns: {
    ref: ['id', 'code', 'รหัส'],
    kind: ['type', 'category', 'ประเภท'],
    title_th: ['Thai title', 'title Thai', 'หัวข้อ', 'หัวข้อภาษาไทย'],
    title_en: ['English title', 'title English', 'title', 'หัวข้อภาษาอังกฤษ'],
    body_th: ['Thai body', 'body Thai', 'Thai text', 'เนื้อหา', 'เนื้อหาภาษาไทย'],
    body_en: ['English body', 'body English', 'English text', 'body', 'text', 'เนื้อหาภาษาอังกฤษ'],
    published_at: ['published', 'publish at', 'date', 'วันที่', 'วันที่เผยแพร่'],
  },
  requiredColumns: ['ref'],

  readRow(row): MessageLine {
    const kind = row.optional('kind', readKind);
    const publishedAt = row.optional('published_at', instantOf(START_OF_DAY));
    return {
      ref: row.required('ref', readRef),
      stated: {
        ...(kind && { kind }),
        ...(row.has('title_th') && { titleTh: row.text('title_th') }),
        ...(row.has('title_en') && { titleEn: row.text('title_en') }),
        ...(row.has('body_th') && { bodyTh: row.text('body_th') }),
        ...(row.has('body_en') && { bodyEn: row.text('body_en') }),
        ...(publishedAt && { publishedAt: new Date(publishedAt).toISOString() }),
      },
    };
  },

  keyOf: ({ ref }) => ref,

  apply: (transaction, rows, run) => saveEach(rows, run, (line) => saveLine(transaction, line, run)),

  async exportRows(database) {
    const rows = await database
      .select()
      .from(messages)
      .where(eq(messages.sample, false))
      .orderBy(messages.ref);
    return rows.map((message) => ({
      ref: message.ref,
      kind: message.kind,
      title_th: message.titleTh,
      title_en: message.titleEn,
      body_th: message.bodyTh,
      body_en: message.bodyEn,
      published_at: writeInstant(message.publishedAt, START_OF_DAY),
    }));
  },
});
