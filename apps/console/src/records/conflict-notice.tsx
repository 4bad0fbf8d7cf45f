import { Alert, AlertTitle } from '@mui/material';
import { changesBetween, contentChanges, sameValue } from '@petcare/domain/admin/changes';
import { type ReactElement, useEffect } from 'react';
import type { RaRecord } from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';

import { fieldName, valueText } from './describe-change';

/** The record that a refused save was made from, and the record as it is now. */
export interface Conflict {
  before: RaRecord;
  latest: RaRecord;
}

/** Brings someone else's changes into the fields that this admin has not touched, and lists them all. */
export function ConflictNotice({ conflict }: { conflict: Conflict }): ReactElement {
  const { getValues, setValue } = useFormContext();
  const values = useWatch();
  useEffect(() => {
    for (const [field, { from, to }] of Object.entries(changesBetween(conflict.before, conflict.latest)))
      if (sameValue(getValues(field), from)) setValue(field, to);
  }, [conflict, getValues, setValue]);

  return (
    <Alert severity="warning">
      <AlertTitle>Not saved yet: someone else changed this record</AlertTitle>
      Your edits are still here. Check what they changed, then save again.
      <ul>
        {Object.entries(contentChanges(conflict.before, conflict.latest)).map(([field, { to }]) => (
          <li key={field}>
            {fieldName(field)}: {valueText(field, to) || 'none'}
            {!sameValue(values[field], to) && <strong> (saving replaces this with yours)</strong>}
          </li>
        ))}
      </ul>
    </Alert>
  );
}
