import { combineSlices } from '@reduxjs/toolkit';
import { accountSlice } from './account/accountSlice';
import { clientsSlice } from './clients/clientsSlice';
import { connectionSlice } from './connectionSlice';
import { draftsSlice } from './drafts/draftsSlice';
import { notesSlice } from './notes/notesSlice';
import { outboxSlice } from './outbox/outboxSlice';
import { remindersSlice } from './reminders/remindersSlice';
import { tasksSlice } from './tasks/tasksSlice';

export const rootReducer = combineSlices(
  accountSlice,
  clientsSlice,
  connectionSlice,
  draftsSlice,
  notesSlice,
  outboxSlice,
  remindersSlice,
  tasksSlice,
);
