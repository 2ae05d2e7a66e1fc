import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Capture } from '../../domain/records';

/** The content of the text box on Capture. */
export interface Draft {
  text: string;
  source: Capture['source'];
}

const initialState: Draft = { text: '', source: 'text' };

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    draftTyped: (state, { payload: text }: PayloadAction<string>) =>
      text === '' ? initialState : { ...state, text },
    /** Adds a transcript, or text that returns to the box, on a line below what is there. */
    draftAppended: (state, { payload }: PayloadAction<Draft>) => ({
      text: [state.text.trimEnd(), payload.text].filter(Boolean).join('\n'),
      source: state.source === 'voice' ? 'voice' : payload.source,
    }),
    draftCleared: () => initialState,
  },
});

export const { draftTyped, draftAppended, draftCleared } = draftSlice.actions;
