import EventIcon from '@mui/icons-material/Event';
import { type Holiday, holidaySchema } from '@petcare/domain/hours/holidays';
import { DataTable, type ResourceProps, TextInput } from 'react-admin';

import { FieldRow, Section } from '../design/section';
import { RecordList, RecordTable, searchFilter } from '../records/record-list';
import { recordPages } from '../records/record-pages';

export const holidayResource: ResourceProps = {
  name: 'holidays',
  icon: EventIcon,
  recordRepresentation: ({ nameEn }: Holiday) => nameEn,
  list: (
    <RecordList sort={{ field: 'date', order: 'ASC' }} filters={[searchFilter('Name or year')]}>
      <RecordTable whenEmpty="Add the public holidays on which places may keep other hours.">
        <DataTable.Col source="date" />
        <DataTable.Col source="nameTh" label="Name (Thai)" />
        <DataTable.Col source="nameEn" label="Name (English)" />
      </RecordTable>
    </RecordList>
  ),
  ...recordPages({
    noun: 'holiday',
    schema: holidaySchema,
    blank: { date: '', nameTh: '', nameEn: '' },
    deletable: true,
    children: (
      <Section title="Public holiday" note="On this day the app says “Hours may differ today”.">
        <TextInput source="date" helperText="2027-02-21 for one year, or 04-13 for every year" />
        <FieldRow>
          <TextInput source="nameTh" label="Name (Thai)" />
          <TextInput source="nameEn" label="Name (English)" />
        </FieldRow>
      </Section>
    ),
  }),
};
