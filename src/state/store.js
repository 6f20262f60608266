import { configureStore } from '@reduxjs/toolkit';
import { createScanner } from '../scan/scanApi.js';
import { createRecords } from '../storage/storageApi.js';
import { appChanged, appSlice } from './appSlice.js';
import { createMarkTable } from './markTable.js';
import { showResults } from './results.js';
import { reviewSlice } from './reviewSlice.js';
import { scanChanged, scanSlice } from './scanSlice.js';
import { selectHasResults, selectSummary } from './selectors.js';

/** Saves Home's counts whenever they change, for the next launch to show at once. */
function keepSummarySaved(store, records) {
  let saved;
  store.subscribe(() => {
    const state = store.getState();
    if (!selectHasResults(state) || selectSummary(state) === saved) return;
    saved = selectSummary(state);
    records.save('summary', { summary: saved });
  });
}

export function createStore({ library, pixels, storage, billing, clock }) {
  const onTrouble = (trouble) => store.dispatch(appChanged({ trouble }));
  const records = createRecords({ storage, onTrouble });
  const markTable = createMarkTable({ storage, onTrouble });
  const scanner = createScanner({
    library,
    pixels,
    storage,
    clock,
    onTrouble,
    onProgress: (progress) => store.dispatch(scanChanged(progress)),
    onResults: (results, run) => store.dispatch(showResults(results, run)),
  });

  const extraArgument = { library, billing, clock, scanner, records, markTable, session: {} };
  const store = configureStore({
    reducer: { app: appSlice.reducer, scan: scanSlice.reducer, review: reviewSlice.reducer },
    // The development checks walk the whole state at each action, and it holds a whole library.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
  keepSummarySaved(store, records);
  return store;
}
