import { changesBetween } from '@petcare/domain/admin/changes';
import { providerInputSchema, UNKNOWN_FACTS } from '@petcare/domain/admin/provider-input';
import { type ProviderFacts, providerFactsSchema } from '@petcare/domain/directory/provider';
import { nearestDistrict } from '@petcare/domain/geo/areas';

import { Refusal } from '../core/refusal';
import type { Database } from '../database/database';
import { providers } from '../providers/tables';
import type { Author } from './change-log';
import { type EditableResource, recordChanges } from './record-changes';

type ProviderRow = typeof providers.$inferSelect;

// Half an admin's position or hours with half an import's would be neither's.
const EDITED_TOGETHER: (keyof ProviderFacts)[][] = [
  ['lat', 'lng'],
  ['hours', 'is24h', 'closedOnHolidays', 'hoursText'],
];

/** An area that nobody has stated is guessed from the position, and follows the pin. */
function areaOf(facts: ProviderFacts, before?: ProviderRow): Partial<ProviderFacts> {
  const moved = facts.lat !== before?.lat || facts.lng !== before.lng;
  const stated = facts.district !== '' && (facts.district !== before?.district || !facts.districtGuessed);
  if (stated) return { districtGuessed: false };
  if (facts.district !== '' && !moved) return {};
  const nearest = nearestDistrict(facts);
  const provinceWasGuessed = facts.districtGuessed && facts.province === before?.province;
  return {
    district: nearest.nameTh,
    province: facts.province && !provinceWasGuessed ? facts.province : nearest.province.nameTh,
    districtGuessed: true,
  };
}

function providerColumns(facts: ProviderFacts, before?: ProviderRow): Partial<ProviderRow> {
  const edited = Object.keys(changesBetween(before ?? UNKNOWN_FACTS, facts))
    .filter((field) => field in providerFactsSchema.shape)
    .flatMap((field) => EDITED_TOGETHER.find((group) => group.some((member) => member === field)) ?? field);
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
  sortable: ['nameTh', 'nameEn', 'province', 'checkedOn'],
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
