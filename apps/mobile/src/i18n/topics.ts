import { account } from './topics/account';
import { common } from './topics/common';
import { refusals } from './topics/refusals';
import { validation } from './topics/validation';

export const TOPICS = {
  account,
  common,
  refusals,
  validation,
};
