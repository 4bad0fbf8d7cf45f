import { PROVIDER_EDITING } from './provider-changes';
import { editableResource } from './resource-routes';

export const providerResource = editableResource(PROVIDER_EDITING);
