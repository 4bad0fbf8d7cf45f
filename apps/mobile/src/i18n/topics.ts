import { account } from './topics/account';
import { careItems } from './topics/care-items';
import { common } from './topics/common';
import { gifts } from './topics/gifts';
import { inbox } from './topics/inbox';
import { pets } from './topics/pets';
import { profile } from './topics/profile';
import { map } from './topics/map';
import { places } from './topics/places';
import { mapCanvas } from './topics/map-canvas';
import { refusals } from './topics/refusals';
import { reminders } from './topics/reminders';
import { reports } from './topics/reports';
import { validation } from './topics/validation';

export const TOPICS = {
  account,
  careItems,
  common,
  gifts,
  inbox,
  pets,
  profile,
  map,
  places,
  mapCanvas,
  refusals,
  reminders,
  reports,
  validation,
};
