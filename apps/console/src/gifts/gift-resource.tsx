import RedeemIcon from '@mui/icons-material/Redeem';
import { SPECIES } from '@petcare/domain/care/records';
import { type GiftFacts, giftFactsSchema } from '@petcare/domain/gifts/gift';
import type { ReactElement } from 'react';
import {
  AutocompleteArrayInput,
  CheckboxGroupInput,
  DataTable,
  NumberInput,
  ReferenceArrayInput,
  type ResourceProps,
  TextInput,
  useRecordContext,
} from 'react-admin';

import { Badge } from '../design/badge';
import { FieldRow, Section } from '../design/section';
import { instantText } from '../hours/bangkok-dates';
import { BangkokTimeInput } from '../records/bangkok-time-input';
import { RecordList, RecordTable, searchFilter } from '../records/record-list';
import { recordPages } from '../records/record-pages';

type GiftRecord = GiftFacts & { id: string; claimedCount: number; sample: boolean };

const titleOf = ({ titleTh, titleEn }: GiftRecord): string => titleEn || titleTh;

function GiftState(): ReactElement {
  const { sample, totalStock, claimedCount, providerIds } = useRecordContext<GiftRecord>()!;
  if (sample) return <Badge tone="warning" label="Sample" />;
  if (providerIds.length === 0) return <Badge tone="error" label="No places" />;
  return <>{totalStock === claimedCount && <Badge label="Out of stock" />}</>;
}

function StockInput(): ReactElement {
  const claimed = useRecordContext<GiftRecord>()?.claimedCount ?? 0;
  return (
    <NumberInput
      source="totalStock"
      label="Total stock"
      min={0}
      helperText={`Includes the ${claimed} already claimed. Leave it empty for no limit.`}
    />
  );
}

export const giftResource: ResourceProps = {
  name: 'gifts',
  icon: RedeemIcon,
  recordRepresentation: titleOf,
  list: (
    <RecordList sort={{ field: 'endAt', order: 'DESC' }} filters={[searchFilter('Title or ref')]}>
      <RecordTable whenEmpty="Add a gift, or import a sheet of them.">
        <DataTable.Col source="titleTh" label="Title (Thai)" />
        <DataTable.Col source="titleEn" label="Title (English)" />
        <DataTable.Col source="startAt" label="Starts" render={({ startAt }) => instantText(startAt)} />
        <DataTable.Col source="endAt" label="Ends" render={({ endAt }) => instantText(endAt)} />
        <DataTable.NumberCol source="claimedCount" label="Claimed" />
        <DataTable.Col
          source="totalStock"
          label="Total stock"
          align="right"
          render={({ totalStock }) => totalStock?.toLocaleString('en') ?? 'No limit'}
        />
        <DataTable.Col label="Notes" field={GiftState} />
      </RecordTable>
    </RecordList>
  ),
  ...recordPages({
    noun: 'gift',
    schema: giftFactsSchema,
    blank: {
      titleTh: '',
      titleEn: '',
      termsTh: '',
      termsEn: '',
      species: [],
      startAt: '',
      endAt: '',
      perUserLimit: 1,
      totalStock: null,
      providerIds: [],
    },
    deletable: true,
    children: (
      <>
        <Section title="Gift" note="Where one language is empty, the app shows the other.">
          <FieldRow>
            <TextInput source="titleTh" label="Title (Thai)" />
            <TextInput source="titleEn" label="Title (English)" />
          </FieldRow>
          <FieldRow>
            <TextInput source="termsTh" label="Terms (Thai)" multiline minRows={3} />
            <TextInput source="termsEn" label="Terms (English)" multiline minRows={3} />
          </FieldRow>
        </Section>
        <Section title="Claiming" note="Times are Bangkok's.">
          <FieldRow>
            <BangkokTimeInput source="startAt" label="Starts" />
            <BangkokTimeInput
              source="endAt"
              label="Ends"
              isEnd
              helperText="Claims that are not redeemed expire then."
            />
          </FieldRow>
          <FieldRow>
            <NumberInput source="perUserLimit" label="Claims per owner" min={1} />
            <StockInput />
          </FieldRow>
          <CheckboxGroupInput
            source="species"
            label="Only for owners of"
            choices={SPECIES.map((id) => ({ id, name: id === 'other' ? 'other pets' : `${id}s` }))}
            helperText="With none ticked, anyone can claim it."
          />
        </Section>
        <Section title="Places">
          <ReferenceArrayInput source="providerIds" reference="providers">
            <AutocompleteArrayInput label="Places that accept it" />
          </ReferenceArrayInput>
        </Section>
      </>
    ),
  }),
};
