import PlaceIcon from '@mui/icons-material/Place';
import { providerInputSchema, UNKNOWN_FACTS } from '@petcare/domain/admin/provider-input';
import type { ResourceProps } from 'react-admin';

import { recordPages } from '../records/record-pages';
import { ProviderForm } from './provider-form';
import { ProviderList } from './provider-list';
import { providerName } from './provider-words';

export const providerResource: ResourceProps = {
  name: 'providers',
  icon: PlaceIcon,
  recordRepresentation: providerName,
  list: ProviderList,
  ...recordPages({
    noun: 'provider',
    schema: providerInputSchema,
    blank: UNKNOWN_FACTS,
    maxWidth: 1400,
    children: <ProviderForm />,
  }),
};
