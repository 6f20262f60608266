import { useState } from 'react';

/** A set of ticked ids, a function that ticks or unticks one, and one that unticks all. */
export function useSelection(initialIds) {
  const [ids, setIds] = useState(() => new Set(initialIds));
  const toggle = (id) =>
    setIds((previous) => {
      const next = new Set(previous);
      if (!next.delete(id)) next.add(id);
      return next;
    });
  return [ids, toggle, () => setIds(new Set())];
}
