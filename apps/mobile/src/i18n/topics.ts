import { account } from './topics/account';
import { common } from './topics/common';
import { profile } from './topics/profile';
import { map } from './topics/map';
import { places } from './topics/places';
import { mapCanvas } from './topics/map-canvas';
import { refusals } from './topics/refusals';
import { reminders } from './topics/reminders';
import { validation } from './topics/validation';

export const TOPICS = {
  account,
  common,
  profile,
  map,
  places,
  mapCanvas,
  refusals,
  reminders,
  validation,
};
