import CampaignIcon from '@mui/icons-material/Campaign';
import { type MessageFacts, messageFactsSchema } from '@petcare/domain/inbox/message';
import { DataTable, RadioButtonGroupInput, type ResourceProps, TextInput } from 'react-admin';

import { Badge } from '../design/badge';
import { FieldRow, Section } from '../design/section';
import { instantText } from '../hours/bangkok-dates';
import { choicesOf } from '../providers/provider-words';
import { BangkokTimeInput } from '../records/bangkok-time-input';
import { RecordList, RecordTable, searchFilter } from '../records/record-list';
import { recordPages } from '../records/record-pages';

const KIND_NAMES: Record<MessageFacts['kind'], string> = { news: 'News', product: 'Product', event: 'Event' };

export const messageResource: ResourceProps = {
  name: 'messages',
  icon: CampaignIcon,
  recordRepresentation: ({ titleTh, titleEn }: MessageFacts) => titleEn || titleTh,
  list: (
    <RecordList sort={{ field: 'publishedAt', order: 'DESC' }} filters={[searchFilter('Title or ref')]}>
      <RecordTable whenEmpty="Add news, a product or an event for owners' inboxes.">
        <DataTable.Col
          source="publishedAt"
          label="Shown from"
          render={({ publishedAt }) => instantText(publishedAt)}
        />
        <DataTable.Col<MessageFacts> source="kind" render={({ kind }) => KIND_NAMES[kind]} />
        <DataTable.Col source="titleTh" label="Title (Thai)" />
        <DataTable.Col source="titleEn" label="Title (English)" />
        <DataTable.Col
          label="Notes"
          render={({ sample }) => sample && <Badge tone="warning" label="Sample" />}
        />
      </RecordTable>
    </RecordList>
  ),
  ...recordPages({
    noun: 'message',
    schema: messageFactsSchema,
    blank: { kind: 'news', titleTh: '', titleEn: '', bodyTh: '', bodyEn: '', publishedAt: '' },
    deletable: true,
    children: (
      <Section title="Message" note="Plain text. Where one language is empty, the app shows the other.">
        <RadioButtonGroupInput source="kind" choices={choicesOf(KIND_NAMES)} />
        <FieldRow>
          <TextInput source="titleTh" label="Title (Thai)" />
          <TextInput source="titleEn" label="Title (English)" />
        </FieldRow>
        <FieldRow>
          <TextInput source="bodyTh" label="Text (Thai)" multiline minRows={6} />
          <TextInput source="bodyEn" label="Text (English)" multiline minRows={6} />
        </FieldRow>
        <BangkokTimeInput
          source="publishedAt"
          label="Shown from"
          helperText="Bangkok time. Owners see nothing of it before then."
        />
      </Section>
    ),
  }),
};
