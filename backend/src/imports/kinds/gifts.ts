import { sameValue } from '@petcare/domain/admin/changes';
import { type GiftFacts, giftFactsSchema } from '@petcare/domain/gifts/gift';
import { eq, getTableColumns, inArray } from 'drizzle-orm';

import type { Database } from '../../database/database';
import { giftColumns, linkedProviders, linkProviders } from '../../gifts/save-gift';
import { gifts } from '../../gifts/tables';
import { providers } from '../../providers/tables';
import { BadInput, quoted } from '../bad-input';
import type { ImportRun } from '../import-run';
import { choiceOf, listOf, readRef, readWholeNumber } from '../sheets/cell-readers';
import { instantOf } from '../sheets/date-readers';
import { defineSheet } from '../sheets/sheet-kind';
import { listings } from '../tables';
import { END_OF_DAY, START_OF_DAY, writeInstant } from './day-ends';
import { saveEach } from './save-each';

interface GiftLine {
  ref: string;
  providerRefs: string[];
  /** Without the fields whose columns the sheet lacks, which stay as they are. */
  stated: Partial<GiftFacts>;
}

const readSpecies = listOf(
  choiceOf({
    dog: ['dogs', 'สุนัข', 'หมา'],
    cat: ['cats', 'แมว'],
    other: ['others', 'อื่น', 'อื่นๆ'],
    any: ['all', 'ทั้งหมด', 'ทุกชนิด'],
  }),
);

const NEW_GIFT = {
  titleTh: '',
  titleEn: '',
  termsTh: '',
  termsEn: '',
  species: [],
  perUserLimit: 1,
  totalStock: null,
};

/** A place that was merged into another is still found by its old ref. */
async function providerIdsOf(transaction: Database, refs: string[]): Promise<string[]> {
  const found = [
    ...(await transaction
      .select({ ref: listings.ref, id: listings.providerId })
      .from(listings)
      .where(inArray(listings.ref, refs))),
    ...(await transaction
      .select({ ref: providers.ref, id: providers.id })
      .from(providers)
      .where(inArray(providers.ref, refs))),
  ];
  const idByRef = new Map(found.map(({ ref, id }) => [ref, id]));
  const unknown = refs.find((ref) => !idByRef.has(ref));
  if (unknown)
    throw new BadInput(`provider_refs: no place has the ref ${quoted(unknown)}. Import the places first`);
  return [...new Set(idByRef.values())].sort();
}

async function saveLine(
  transaction: Database,
  { ref, providerRefs, stated }: GiftLine,
  run: ImportRun,
): Promise<void> {
  const [before] = await transaction
    .select({ ...getTableColumns(gifts), providerIds: linkedProviders('id') })
    .from(gifts)
    .where(eq(gifts.ref, ref))
    .for('no key update');
  if (before?.sample) throw new BadInput(`ref: ${quoted(ref)} belongs to a sample gift. Choose another`);
  const facts = giftFactsSchema.parse({
    ...(before ?? NEW_GIFT),
    startAt: (before?.startAt ?? new Date(run.now)).toISOString(),
    ...stated,
    providerIds: await providerIdsOf(transaction, providerRefs),
  });
  const columns = giftColumns(facts, before);
  if (columns.totalStock !== facts.totalStock)
    run.note('Stock below what has been claimed was raised to that number, so none is left', quoted(ref));

  if (before && sameValue(before, { ...before, ...columns, providerIds: facts.providerIds }))
    return run.count('unchanged');
  const [saved] = before
    ? await transaction
        .update(gifts)
        .set({ ...columns, revision: before.revision + 1 })
        .where(eq(gifts.id, before.id))
        .returning({ id: gifts.id })
    : await transaction
        .insert(gifts)
        .values({ ...columns, ref })
        .returning({ id: gifts.id });
  await linkProviders(transaction, saved!.id, facts.providerIds);
  run.count(before ? 'updated' : 'added');
}

export const giftSheet = defineSheet({
  columns: {
    ref: ['id', 'code', 'รหัส'],
    title_th: ['Thai title', 'title Thai', 'ชื่อ', 'ชื่อไทย', 'ชื่อภาษาไทย', 'ชื่อของขวัญ'],
    title_en: ['English title', 'title English', 'title', 'ชื่ออังกฤษ', 'ชื่อภาษาอังกฤษ'],
    terms_th: ['Thai terms', 'terms Thai', 'เงื่อนไข', 'เงื่อนไขภาษาไทย'],
    terms_en: ['English terms', 'terms English', 'terms', 'เงื่อนไขภาษาอังกฤษ'],
    species: ['ชนิดสัตว์', 'ประเภทสัตว์'],
    start_at: ['start', 'start date', 'เริ่ม', 'วันเริ่ม', 'วันที่เริ่ม'],
    end_at: ['end', 'end date', 'expiry', 'สิ้นสุด', 'วันสิ้นสุด', 'วันที่สิ้นสุด', 'หมดเขต'],
    per_user_limit: ['limit', 'limit per user', 'สิทธิ์ต่อคน', 'จำกัดต่อคน'],
    stock: ['total stock', 'quantity', 'จำนวน', 'จำนวนสิทธิ์'],
    provider_refs: ['providers', 'places', 'ร้านที่ร่วมรายการ', 'รหัสร้าน'],
  },
  // Without a ref, importing a sheet twice would offer its stock twice.
  requiredColumns: ['ref', 'end_at', 'provider_refs'],

  readRow(row): GiftLine {
    const species = row.optional('species', readSpecies) ?? [];
    const startAt = row.optional('start_at', instantOf(START_OF_DAY));
    return {
      ref: row.required('ref', readRef),
      providerRefs: row.required('provider_refs', listOf(readRef)),
      stated: {
        ...(row.has('title_th') && { titleTh: row.text('title_th') }),
        ...(row.has('title_en') && { titleEn: row.text('title_en') }),
        ...(row.has('terms_th') && { termsTh: row.text('terms_th') }),
        ...(row.has('terms_en') && { termsEn: row.text('terms_en') }),
        ...(row.has('species') && { species: species.every((name) => name !== 'any') ? species : [] }),
        ...(startAt && { startAt: new Date(startAt).toISOString() }),
        endAt: new Date(row.required('end_at', instantOf(END_OF_DAY))).toISOString(),
        ...(row.has('per_user_limit') && {
          perUserLimit: row.optional('per_user_limit', readWholeNumber) ?? 1,
        }),
        ...(row.has('stock') && { totalStock: row.optional('stock', readWholeNumber) ?? null }),
      },
    };
  },

  keyOf: ({ ref }) => ref,

  apply: (transaction, rows, run) => saveEach(rows, run, (line) => saveLine(transaction, line, run)),

  async exportRows(database) {
    const rows = await database
      .select({ gift: gifts, providerRefs: linkedProviders('ref') })
      .from(gifts)
      .where(eq(gifts.sample, false))
      .orderBy(gifts.ref);
    return rows.map(({ gift, providerRefs }) => ({
      ref: gift.ref,
      title_th: gift.titleTh,
      title_en: gift.titleEn,
      terms_th: gift.termsTh,
      terms_en: gift.termsEn,
      species: gift.species.join('|'),
      start_at: writeInstant(gift.startAt, START_OF_DAY),
      end_at: writeInstant(gift.endAt, END_OF_DAY),
      per_user_limit: gift.perUserLimit,
      stock: gift.totalStock,
      provider_refs: providerRefs.join('|'),
    }));
  },
});
