export const CLIENT_NAME_MAX_LENGTH = 80;
export const TASK_TITLE_MAX_LENGTH = 200;
export const NOTE_TEXT_MAX_LENGTH = 5000;
export const FACT_LABEL_MAX_LENGTH = 60;
export const FACT_VALUE_MAX_LENGTH = 500;
export const QUESTION_TEXT_MAX_LENGTH = 1000;
export const EMAIL_MAX_LENGTH = 254;
export const PASSWORD_MIN_LENGTH = 8;
export const PASSWORD_MAX_LENGTH = 128;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const RECORDING_MAX_DURATION_SEC = 300;
export const RECORDING_MAX_BYTES = 15 * 1024 * 1024;
export const PAGE_DEFAULT_SIZE = 100;
export const PAGE_MAX_SIZE = 500;
export const NOTE_MAX_PROPOSAL_COUNT = 50;
/** Applies to each of a proposal's lists: factChanges, tasks and taskChanges. */
export const PROPOSAL_MAX_ITEM_COUNT = 100;
/** Applies to the items of all the proposals of one confirm together. */
export const NOTE_MAX_ITEM_COUNT = 1000;
