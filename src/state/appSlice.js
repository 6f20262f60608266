import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../constants.js';

export const appSlice = createSlice({
  name: 'app',
  initialState: {
    isReady: false,
    access: 'undetermined',
    settings: DEFAULT_SETTINGS,
    entitlement: { pro: false, transactionId: null, verifiedAt: null },
    freeBytes: null,
    // Lasting trouble with saved data: storageFull or damagedData.
    trouble: null,
    // The latest thing to tell the owner once: { key, kind, ...details }.
    notice: null,
    isDeleting: false,
    // The latest deletion: { count, freeBefore }.
    lastDeletion: null,
  },
  reducers: {
    appChanged: (state, { payload }) => Object.assign(state, payload),
    noticeRaised(state, { payload }) {
      state.notice = { ...payload, key: (state.notice?.key ?? 0) + 1 };
    },
    dismissNotice(state) {
      state.notice = null;
    },
  },
});

export const { appChanged, noticeRaised, dismissNotice } = appSlice.actions;
