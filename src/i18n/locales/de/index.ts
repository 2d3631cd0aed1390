import { authMessages } from './auth';
import { callsMessages } from './calls';
import { commonMessages } from './common';
import { documentsMessages } from './documents';
import { doorsMessages } from './doors';
import { errorsMessages } from './errors';
import { historyMessages } from './history';
import { importsMessages } from './imports';
import { measuresMessages } from './measures';
import { membersMessages } from './members';
import { photosMessages } from './photos';
import { propertiesMessages } from './properties';
import { remindersMessages } from './reminders';
import { reportsMessages } from './reports';
import { searchMessages } from './search';
import { settingsMessages } from './settings';
import { syncMessages } from './sync';
import { termsMessages } from './terms';
import { ticketsMessages } from './tickets';
import { zonesMessages } from './zones';

export const deMessages = {
  auth: authMessages,
  calls: callsMessages,
  common: commonMessages,
  documents: documentsMessages,
  doors: doorsMessages,
  errors: errorsMessages,
  history: historyMessages,
  imports: importsMessages,
  measures: measuresMessages,
  members: membersMessages,
  photos: photosMessages,
  properties: propertiesMessages,
  reminders: remindersMessages,
  reports: reportsMessages,
  search: searchMessages,
  settings: settingsMessages,
  sync: syncMessages,
  terms: termsMessages,
  tickets: ticketsMessages,
  zones: zonesMessages,
};
