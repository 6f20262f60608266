import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectLastDecision, undo } from '../../state/stateApi.js';
import { describeDecision } from '../wording.js';

/** Undo, and the toast that offers it after each new decision. */
export function useUndo(onUndone) {
  const store = useStore();
  const last = useSelector(selectLastDecision);
  const [announcedId, setAnnouncedId] = useState(last?.id);

  function undoLast() {
    const decision = store.dispatch(undo());
    setAnnouncedId(selectLastDecision(store.getState())?.id);
    if (decision) onUndone(decision);
  }

  const toast = last &&
    last.id !== announcedId && {
      id: last.id,
      text: describeDecision(last),
      action: 'Undo',
      onAction: undoLast,
      onExpire: () => setAnnouncedId(last.id),
    };
  return { canUndo: last !== null, undoLast, toast };
}
