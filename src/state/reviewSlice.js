import { createSlice } from '@reduxjs/toolkit';
import { UNDO_LIMIT } from '../constants.js';

// Immer walks all that a reducer stores unless it is frozen, and these hold a whole library.
const { freeze } = Object;

export const reviewSlice = createSlice({
  name: 'review',
  initialState: {
    // The latest scan: assets, suggestions (its groups), placeOf (id → index of its group), large
    // and skipped. Null until this launch has read the library's flags afresh.
    results: null,
    // The suggestions after the owner's marks, index for index.
    groups: freeze([]),
    marks: freeze(new Map()),
    // Deleted since `results` was made.
    deletedIds: freeze(new Set()),
    undoStack: [],
    // The counts that the last launch ended with, shown until `results` arrives.
    savedSummary: null,
  },
  reducers: {
    reviewChanged: {
      prepare: (changes) => {
        Object.values(changes).forEach((value) => freeze(value));
        return { payload: changes };
      },
      reducer: (state, { payload }) => Object.assign(state, payload),
    },
    decisionMade: {
      prepare: (decision) => ({ payload: freeze(decision) }),
      reducer(state, { payload }) {
        state.undoStack.push(payload);
        if (state.undoStack.length > UNDO_LIMIT) state.undoStack.shift();
      },
    },
    decisionUndone(state) {
      state.undoStack.pop();
    },
  },
});

export const { reviewChanged, decisionMade, decisionUndone } = reviewSlice.actions;
