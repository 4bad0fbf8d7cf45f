import { Button, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

/** Stands in for rows that are missing, and says what to do next. */
export function EmptyNote({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Stack alignItems="center" textAlign="center" gap={1} px={3} py={8}>
      <Typography variant="h6" component="p">
        {title}
      </Typography>
      <Typography variant="body2" color="textSecondary" maxWidth={440}>
        {message}
      </Typography>
      {children}
    </Stack>
  );
}

export function LoadFailure({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  return (
    <EmptyNote title="Couldn't load" message={error.message}>
      <Button variant="contained" onClick={() => onRetry()}>
        Try again
      </Button>
    </EmptyNote>
  );
}
