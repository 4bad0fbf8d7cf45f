import EventIcon from '@mui/icons-material/Event';
import { holidayInputSchema } from '@petcare/domain/admin/holiday-input';
import { A_LEAP_YEAR, type Holiday } from '@petcare/domain/hours/holidays';
import { DataTable, type RaRecord, type ResourceProps, TextInput } from 'react-admin';

import { FieldRow, Section } from '../design/section';
import { dateText } from '../hours/bangkok-dates';
import { RecordList, RecordTable, searchFilter } from '../records/record-list';
import { recordPages } from '../records/record-pages';
import { MovingHolidaysPrompt } from './moving-holidays-prompt';

const holidayDateText = (date: string): string =>
  date.length === 'MM-DD'.length
    ? dateText(`${A_LEAP_YEAR}-${date}`).replace(String(A_LEAP_YEAR), 'every year')
    : dateText(date);

export const holidayResource: ResourceProps = {
  name: 'holidays',
  icon: EventIcon,
  recordRepresentation: ({ nameEn }: Holiday) => nameEn,
  list: (
    <>
      <MovingHolidaysPrompt />
      <RecordList sort={{ field: 'date', order: 'ASC' }} filters={[searchFilter('Name or year')]}>
        <RecordTable whenEmpty="Add the public holidays on which places may keep other hours.">
          <DataTable.Col<Holiday & RaRecord> source="date" render={({ date }) => holidayDateText(date)} />
          <DataTable.Col source="nameTh" label="Name (Thai)" />
          <DataTable.Col source="nameEn" label="Name (English)" />
        </RecordTable>
      </RecordList>
    </>
  ),
  ...recordPages({
    noun: 'holiday',
    schema: holidayInputSchema,
    blank: { date: '', nameTh: '', nameEn: '' },
    deletable: true,
    children: (
      <Section title="Public holiday" note="On this day the app says “Hours may differ today”.">
        <TextInput
          source="date"
          helperText="For one year: 2027-02-21 or 21 ก.พ. 2570. For every year, the month and day: 04-13."
        />
        <FieldRow>
          <TextInput source="nameTh" label="Name (Thai)" />
          <TextInput source="nameEn" label="Name (English)" />
        </FieldRow>
      </Section>
    ),
  }),
};
