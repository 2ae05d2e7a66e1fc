export type Appearance = 'system' | 'light' | 'dark';

/** Makes what the platform draws follow `appearance`: keyboard, share sheet, menus, scroll bars. */
export type SetPlatformAppearance = (appearance: Appearance) => void;
