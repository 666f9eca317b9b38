import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from '../state';

/** What the server last answered to one request. */
export interface Answer {
  url: string;
  body: unknown;
  /** The length of the body as JSON. */
  size: number;
}

export interface SavedState {
  owner: string | null;
  /** Answers by the first part of their path, the latest first. */
  sections: Record<string, Answer[]>;
}

const empty: SavedState = { owner: null, sections: {} };

export const savedSlice = createSlice({
  name: 'saved',
  initialState: empty,
  reducers: {
    savedOpened: (_, { payload }: PayloadAction<SavedState>) => payload,
    savedClosed: () => empty,
    sectionChanged(state, { payload }: PayloadAction<{ section: string; answers: Answer[] }>) {
      state.sections[payload.section] = payload.answers;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => empty),
});

export const { savedOpened, savedClosed, sectionChanged } = savedSlice.actions;

export const sectionOf = (url: string) => url.split(/[/?]/)[1] ?? '';

export const isSearchUrl = (url: string) => /[?&]q=/.test(url);

export const pathOf = (url: string) => url.replace(/\?.*/, '');
