/** `undetermined` means that the system would still show its prompt. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
