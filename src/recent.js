/** Returns `get(key, make)`, which holds on to the values of the `limit` keys last asked for. */
export function keepRecent(limit) {
  const values = new Map();
  return (key, make) => {
    const value = values.get(key) ?? make();
    values.delete(key);
    values.set(key, value);
    if (values.size > limit) values.delete(values.keys().next().value);
    return value;
  };
}
