import { Alert, Box, Button, Stack } from '@mui/material';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import {
  DeleteWithConfirmButton,
  Form,
  Link,
  type RaRecord,
  SaveButton,
  useNotify,
  useRecordContext,
  useRedirect,
  useResourceContext,
} from 'react-admin';
import { type FieldValues, useFormState } from 'react-hook-form';
import type { z } from 'zod';

import { type ApiFailure, isRefusal } from '../api/call-api';
import { dataProvider } from '../api/data-provider';
import { type Conflict, ConflictNotice } from './conflict-notice';
import { fieldName } from './describe-change';
import { schemaResolver } from './schema-resolver';

export interface RecordFormProps {
  /** The schema that the server takes this record with. */
  schema: z.ZodType;
  /** The values that a new record starts with. Give each text field an empty string. */
  blank: FieldValues;
  deletable?: boolean;
  maxWidth?: number;
  children: ReactNode;
}

const SESSION_ENDED = 'Your session has ended. Sign in again in another tab, then save here.';

function SaveProblem(): ReactNode {
  const { root, form, ...fields } = useFormState().errors;
  const names = Object.keys(fields).map(fieldName);
  const problem = root?.save?.message ?? form?.message ?? (names.length > 0 && `Check: ${names.join(', ')}.`);
  return problem && <Alert severity="error">Not saved. {String(problem)}</Alert>;
}

/**
 * Creates or edits the record in context. It saves past react-admin's hooks, which would leave or reset the form
 * when a save fails, and so lose what was typed.
 */
export function RecordForm({
  schema,
  blank,
  deletable,
  maxWidth = 800,
  children,
}: RecordFormProps): ReactElement {
  const resource = useResourceContext()!;
  const opened = useRecordContext();
  const [conflict, setConflict] = useState<Conflict>();
  const resolver = useMemo(() => schemaResolver(schema), [schema]);
  const queryClient = useQueryClient();
  const notify = useNotify();
  const redirect = useRedirect();

  async function send(data: FieldValues): Promise<void> {
    if (!opened) return void (await dataProvider.create(resource, { data }));
    try {
      await dataProvider.update(resource, { id: opened.id, data, previousData: opened });
    } catch (error) {
      if (isRefusal(error, 'EDIT_CONFLICT')) {
        const { data: latest } = await dataProvider.getOne<RaRecord>(resource, { id: opened.id });
        setConflict({ before: conflict?.latest ?? opened, latest });
      }
      throw error;
    }
  }

  /** Gives the form its errors, without which it would count as saved and let the page close unasked. */
  async function save(data: FieldValues): Promise<FieldValues | undefined> {
    try {
      await send(data);
    } catch (error) {
      if (isRefusal(error, 'EDIT_CONFLICT')) return { root: { conflict: 'conflict' } };
      const { fields, message } = error as ApiFailure;
      return { ...fields, root: { save: isRefusal(error, 'SIGN_IN_NEEDED') ? SESSION_ENDED : message } };
    }
    void queryClient.invalidateQueries({ refetchType: 'none' });
    notify('Saved', { type: 'success' });
    redirect('list', resource);
    return undefined;
  }

  return (
    <Form
      defaultValues={opened ? undefined : blank}
      resolver={resolver}
      onSubmit={save}
      warnWhenUnsavedChanges
      disableInvalidFormNotification
      noValidate
    >
      <Stack gap={2} mt={2} maxWidth={maxWidth}>
        {children}
        <Stack
          gap={1.5}
          py={1.5}
          position="sticky"
          bottom={0}
          zIndex={3}
          bgcolor="background.default"
          borderTop={1}
          borderColor="divider"
        >
          {conflict && <ConflictNotice conflict={conflict} />}
          <SaveProblem />
          <Stack direction="row" gap={1} alignItems="center">
            <SaveButton size="large" />
            <Button component={Link} to={`/${resource}`} size="large">
              Cancel
            </Button>
            <Box flex={1} />
            {opened && deletable && (
              <DeleteWithConfirmButton record={conflict?.latest ?? opened} size="large" />
            )}
          </Stack>
        </Stack>
      </Stack>
    </Form>
  );
}
