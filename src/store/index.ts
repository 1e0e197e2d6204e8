// What screens use of the store.
export {
  passwordOfferDismissed,
  selectCurrency,
  selectNeedsAiNotice,
  selectPasswordOffer,
  selectUser,
  type PasswordOffer,
} from './account/accountSlice';
export {
  acknowledgeAiNotice,
  refreshAccount,
  setPassword,
  updateAccount,
} from './account/accountThunks';
export {
  deleteAudioFile,
  discardRecording,
  markFileTemporary,
  transcribeRecording,
  type RecordedAudio,
} from './audioFiles';
export {
  searchClients,
  selectClient,
  selectClientOfFact,
  selectClients,
  selectClientsLoadState,
} from './clients/clientSelectors';
export {
  createClient,
  deleteClient,
  fetchClient,
  mergeClient,
  renameClient,
} from './clients/clientThunks';
export { createFact, deleteFact, updateFact } from './clients/factThunks';
export { refreshClients } from './clients/refreshClients';
export type { LoadState } from './collection';
export { selectIsOnline } from './connectionSlice';
export { selectDraftCount } from './drafts/draftsSlice';
export { updateDraft } from './drafts/draftStorage';
export {
  captureTypedNote,
  captureVoiceNote,
  discardNote,
  editNote,
  reserveVoiceNote,
  retryNote,
} from './notes/captureThunks';
export { confirmNote, revertNote } from './notes/filingThunks';
export {
  selectNote,
  selectNotesLoadState,
  selectNotesNeedingReview,
  selectRecentNotes,
  selectReviewCount,
} from './notes/noteSelectors';
export type { NoteView } from './notes/noteView';
export { fetchNote, refreshNotes } from './notes/refreshNotes';
export {
  selectIsOutboxRetrying,
  selectUnsentNoteCount,
  selectUnsentTaskChangeCount,
  selectUploadProgress,
} from './outbox/outboxSelectors';
export { selectReminderPermission } from './reminders/remindersSlice';
export { requestReminderPermission } from './reminders/reminderThunks';
export {
  completeTask,
  snoozeTask,
  undoTaskChange,
  type TaskUndo,
} from './tasks/queuedTaskThunks';
export { refreshTasks } from './tasks/refreshTasks';
export {
  selectOpenTasks,
  selectOpenTasksOfClient,
  selectTask,
  selectTasksLoadState,
} from './tasks/taskSelectors';
export { createTask, deleteTask, updateTask } from './tasks/taskThunks';
