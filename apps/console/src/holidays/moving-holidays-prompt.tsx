import { Alert, AlertTitle, Button } from '@mui/material';
import { yearWithoutMovingHolidays } from '@petcare/domain/admin/missing-holidays';
import { BUDDHIST_ERA_OFFSET } from '@petcare/domain/text/read-date';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { useNow } from '../hours/use-now';
import { useHolidays } from './use-holidays';

export function MovingHolidaysPrompt(): ReactNode {
  const holidays = useHolidays();
  const now = useNow();
  const year = holidays && yearWithoutMovingHolidays(holidays, now);
  if (!year) return null;
  const add = (
    <Button component={Link} to="/holidays/create" color="inherit" sx={{ whiteSpace: 'nowrap' }}>
      Add a holiday
    </Button>
  );
  return (
    <Alert severity="warning" action={add} sx={{ mt: 2 }}>
      <AlertTitle>
        Add the moving holidays of {year} (พ.ศ. {Number(year) + BUDDHIST_ERA_OFFSET})
      </AlertTitle>
      Makha Bucha, Visakha Bucha, Asarnha Bucha, Buddhist Lent and the days in lieu change each year. Until
      they are here, the app treats them as ordinary days.
    </Alert>
  );
}
