export type Unsubscribe = () => void;

/** `undetermined` means that the agent has not been asked yet. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';
