import { LinearProgress } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import {
  RecordContextProvider,
  Title,
  useDataProvider,
  useGetRecordRepresentation,
  useResourceContext,
} from 'react-admin';
import { useParams } from 'react-router';

import { LoadFailure } from '../design/empty-note';
import { RecordForm, type RecordFormProps } from './record-form';

function EditPage(form: RecordFormProps): ReactElement {
  const resource = useResourceContext()!;
  const { id = '' } = useParams();
  const provider = useDataProvider();
  const nameOf = useGetRecordRepresentation(resource);
  // Read afresh, and only once: a record that changed under the open form would reset it.
  const { data, error, refetch } = useQuery({
    queryKey: ['editing', resource, id],
    queryFn: () => provider.getOne(resource, { id }),
    staleTime: 'static',
    gcTime: 0,
  });
  if (error) return <LoadFailure error={error} onRetry={refetch} />;
  if (!data) return <LinearProgress aria-label="Loading" sx={{ mt: 2 }} />;
  return (
    <RecordContextProvider value={data.data}>
      <Title title={<span>{nameOf(data.data)}</span>} preferenceKey={false} />
      <RecordForm {...form} />
    </RecordContextProvider>
  );
}

/** A resource's `create` and `edit` pages, from one form. */
export function recordPages({
  noun,
  ...form
}: RecordFormProps & { noun: string }): Record<'create' | 'edit', ReactElement> {
  return {
    create: (
      <>
        <Title title={`New ${noun}`} preferenceKey={false} />
        <RecordForm {...form} />
      </>
    ),
    edit: <EditPage {...form} />,
  };
}
