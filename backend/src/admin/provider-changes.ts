import { changesBetween } from '@petcare/domain/admin/changes';
import { providerInputSchema, UNKNOWN_FACTS } from '@petcare/domain/admin/provider-input';
import type { ProviderFacts } from '@petcare/domain/directory/provider';
import { isInThailand } from '@petcare/domain/geo/in-thailand';
import { bangkokDay, dayOfDate } from '@petcare/domain/hours/bangkok-clock';

import { Refusal } from '../core/refusal';
import type { Database } from '../database/database';
import { FACT_GROUPS } from '../imports/providers/fact-groups';
import { guessArea, recognisedArea } from '../imports/providers/place-area';
import { providers } from '../providers/tables';
import type { Author } from './change-log';
import { type EditableResource, recordChanges } from './record-changes';

type ProviderRow = typeof providers.$inferSelect;

/** An area that nobody has stated is guessed from the position, and follows the pin. */
function areaOf(facts: ProviderFacts, before?: ProviderRow): Partial<ProviderFacts> {
  const moved = facts.lat !== before?.lat || facts.lng !== before.lng;
  const stated = facts.district !== '' && (facts.district !== before?.district || !facts.districtGuessed);
  if (stated) return { districtGuessed: false };
  if (facts.district !== '' && !moved) return {};
  const provinceWasGuessed = facts.districtGuessed && facts.province === before?.province;
  const province = provinceWasGuessed
    ? undefined
    : (recognisedArea({ province: facts.province }, facts).province ?? facts.province);
  return { ...guessArea(facts, province), districtGuessed: true };
}

const badField = (field: keyof ProviderFacts, message: string): Refusal =>
  new Refusal('BAD_REQUEST', message, { [field]: message });

async function storedPhone(typed: string | null, before?: ProviderRow): Promise<string | null> {
  if (!typed || typed === before?.phone) return typed || null;
  const phone = (await import('../providers/phone')).normalisePhone(typed);
  if (!phone) throw badField('phone', 'This phone number cannot be dialled. Check its digits.');
  return phone;
}

async function providerColumns(
  typed: ProviderFacts,
  before: ProviderRow | undefined,
  { at }: Author,
): Promise<Partial<ProviderRow>> {
  const facts = { ...typed, phone: await storedPhone(typed.phone, before) };
  const changes = changesBetween(before ?? UNKNOWN_FACTS, facts);
  // Whole groups, since half an admin's position or hours with half an import's would be neither's.
  const edited = Object.values(FACT_GROUPS)
    .filter((group) => group.some((field) => field in changes))
    .flat();
  if (edited.includes('lat') && !isInThailand(facts))
    throw badField('lat', 'This position is not in Thailand.');
  if (
    edited.includes('checkedOn') &&
    facts.checkedOn &&
    dayOfDate(facts.checkedOn) > bangkokDay(at.getTime())
  )
    throw badField('checkedOn', 'The date of the last check is in the future.');
  return {
    ...facts,
    ...areaOf(facts, before),
    // The unread text stood in for hours, which are now known.
    hoursText: edited.includes('hours') && (facts.is24h || facts.hours.length > 0) ? '' : facts.hoursText,
    editedFields: [...new Set([...(before?.editedFields ?? []), ...edited])],
  };
}

export const PROVIDER_EDITING: EditableResource<typeof providers, ProviderFacts> = {
  name: 'providers',
  table: providers,
  sortable: ['nameTh', 'nameEn', 'province', 'phone', 'checkedOn'],
  input: providerInputSchema,
  label: ({ nameTh, nameEn }) => nameTh || nameEn,
  toColumns: providerColumns,
};

function validFacts(facts: object): ProviderFacts {
  const { data, error } = providerInputSchema.safeParse(facts);
  if (data) return data;
  const problems = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new Refusal('BAD_REQUEST', problems.join('; '));
}

/** Changes some of a place's facts as an admin: imports leave them alone from now on, and the change is logged. */
export async function changeProvider(
  database: Database,
  author: Author,
  id: string,
  facts: Partial<ProviderFacts>,
): Promise<ProviderRow> {
  const changes = recordChanges(database, author, PROVIDER_EDITING);
  return (await changes.update({ id }, (before) => validFacts({ ...before, ...facts }))) as ProviderRow;
}

/** Adds a place as an admin. It needs a name, its categories and a position. */
export async function addProvider(
  database: Database,
  author: Author,
  facts: Partial<ProviderFacts>,
): Promise<ProviderRow> {
  const changes = recordChanges(database, author, PROVIDER_EDITING);
  return (await changes.create(validFacts({ ...UNKNOWN_FACTS, ...facts }))) as ProviderRow;
}
