import type { Category } from '@petcare/domain/directory/provider';

import type { Origin } from '../providers/listing';

/** What one open-data record says, in our terms but not yet checked. */
export interface DescribedPlace {
  origin: Origin;
  ref?: string;
  categories: Category[];
  closed: boolean;
  names: { th?: string; en?: string; untagged?: string };
  phones: string[];
  hours?: string;
  address?: string;
  district?: string;
  province?: string;
  checkedOn?: string;
  source: string;
}
