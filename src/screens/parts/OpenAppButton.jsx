import { useState } from 'react';
import { Button } from './Button.jsx';
import { Warning } from './Warning.jsx';

export function OpenAppButton({ name, open }) {
  const [hasFailed, setHasFailed] = useState(false);
  const tryToOpen = () =>
    open().then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );
  return (
    <>
      {hasFailed && (
        <Warning>{`${name} could not be opened. Open it from your home screen.`}</Warning>
      )}
      <Button title={`Open ${name}`} onPress={tryToOpen} />
    </>
  );
}
