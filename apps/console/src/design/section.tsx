import { Card, Stack, Typography } from '@mui/material';
import { type ReactElement, type ReactNode, useId } from 'react';

interface SectionProps {
  title: string;
  note?: ReactNode;
  /** Shown at the right of the title. */
  action?: ReactNode;
  children?: ReactNode;
}

/** A titled card. */
export function Section({ title, note, action, children }: SectionProps): ReactElement {
  const titleId = useId();
  return (
    <Card component="section" aria-labelledby={titleId} sx={{ p: 3, minWidth: 0 }}>
      <Stack
        direction="row"
        justifyContent="space-between"
        alignItems="flex-start"
        gap={2}
        mb={children ? 2.5 : 0}
      >
        <div>
          <Typography variant="h6" component="h2" id={titleId}>
            {title}
          </Typography>
          {note && (
            <Typography variant="body2" color="textSecondary">
              {note}
            </Typography>
          )}
        </div>
        {action}
      </Stack>
      <Stack gap={2}>{children}</Stack>
    </Card>
  );
}

/** Puts fields side by side. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack direction={{ xs: 'column', sm: 'row' }} columnGap={2} rowGap={1.5} alignItems="flex-start">
      {children}
    </Stack>
  );
}
