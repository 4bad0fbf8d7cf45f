import { Alert, Button, LinearProgress, Stack, Typography } from '@mui/material';
import { type ReportDetails, reportDetailsSchema } from '@petcare/domain/corrections/report';
import type { Provider } from '@petcare/domain/directory/provider';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import {
  CheckboxGroupInput,
  Form,
  Link,
  TextInput,
  Title,
  useGetOne,
  useNotify,
  useRedirect,
} from 'react-admin';
import { useParams } from 'react-router';

import { callAdmin } from '../api/call-api';
import { LoadFailure } from '../design/empty-note';
import { FieldRow, Section } from '../design/section';
import { instantText } from '../hours/bangkok-dates';
import { PositionInputs } from '../providers/position-section';
import { CATEGORY_NAMES, choicesOf, phoneText, providerName } from '../providers/provider-words';
import { schemaResolver } from '../records/schema-resolver';
import { HoursComparison } from './hours-comparison';
import { KIND_NAMES, type ReportRecord, STATUS_NAMES } from './report-words';

const resolver = schemaResolver(reportDetailsSchema);

function ReportInputs({ kind, place }: { kind: ReportDetails['kind']; place?: Provider }): ReactElement {
  const hours = (
    <>
      <TextInput source="hours" multiline helperText="For example: Mo-Fr 09:00-18:00; Sa 10:00-16:00" />
      <HoursComparison onFile={place} />
    </>
  );
  if (kind === 'hours') return hours;
  if (kind === 'phone')
    return (
      <TextInput
        source="phone"
        helperText={place && `On file: ${place.phone ? phoneText(place.phone) : 'none'}`}
      />
    );
  if (kind === 'closed')
    return <Typography>Accepting hides this place from the map. Its record stays.</Typography>;
  return (
    <>
      <TextInput
        source="name"
        helperText="Search the places for it first: it may be on file under another spelling."
      />
      <CheckboxGroupInput source="categories" choices={choicesOf(CATEGORY_NAMES)} />
      <PositionInputs />
      <FieldRow>
        <TextInput source="address" />
        <TextInput source="phone" />
      </FieldRow>
      {hours}
    </>
  );
}

function Review({
  report: { id, providerId, details, status, reportedAt },
}: {
  report: ReportRecord;
}): ReactElement {
  const queryClient = useQueryClient();
  const notify = useNotify();
  const redirect = useRedirect();
  const { data: place } = useGetOne<Provider>(
    'providers',
    { id: providerId ?? '' },
    { enabled: !!providerId },
  );
  const decision = useMutation({
    mutationFn: (accepted: object | undefined) =>
      callAdmin<ReportRecord>(`reports/${id}/${accepted ? 'accept' : 'reject'}`, {
        method: 'POST',
        body: accepted,
      }),
    onSuccess(decided) {
      void queryClient.invalidateQueries({ refetchType: 'none' });
      notify(STATUS_NAMES[decided.status], { type: 'success' });
      redirect('list', 'reports');
    },
  });
  const isPending = status === 'pending';

  return (
    <Form
      record={details}
      resolver={resolver}
      onSubmit={(values: object) => decision.mutate(values)}
      disabled={!isPending}
      noValidate
    >
      <Stack gap={2} mt={2} maxWidth={800}>
        <Section
          title={KIND_NAMES[details.kind]}
          note={`Reported ${instantText(reportedAt)} · ${STATUS_NAMES[status]}`}
          action={place && <Link to={`/providers/${place.id}`}>{providerName(place)}</Link>}
        >
          {details.note && (
            <Alert
              severity="info"
              icon={false}
              role="note"
              sx={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}
            >
              The owner adds: {details.note}
            </Alert>
          )}
          <ReportInputs kind={details.kind} place={place} />
        </Section>
        {decision.error && <Alert severity="error">Not saved. {decision.error.message}</Alert>}
        {isPending && (
          <Stack direction="row" gap={1}>
            <Button type="submit" variant="contained" size="large" disabled={decision.isPending}>
              Accept
            </Button>
            <Button
              color="error"
              size="large"
              disabled={decision.isPending}
              onClick={() => decision.mutate(undefined)}
            >
              Reject
            </Button>
          </Stack>
        )}
      </Stack>
    </Form>
  );
}

/** One report, which the admin may correct before accepting it. */
export function ReportReview(): ReactElement {
  const { id = '' } = useParams();
  const { data, error, refetch } = useGetOne<ReportRecord>('reports', { id });
  if (!data)
    return error ? (
      <LoadFailure error={error} onRetry={refetch} />
    ) : (
      <LinearProgress aria-label="Loading" sx={{ mt: 2 }} />
    );
  return (
    <>
      <Title title="Report" preferenceKey={false} />
      <Review key={id} report={data} />
    </>
  );
}
