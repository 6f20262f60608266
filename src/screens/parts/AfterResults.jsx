import { useSelector } from 'react-redux';
import { selectHasResults } from '../../state/stateApi.js';
import { Message } from './Message.jsx';
import { ScanStatus } from './ScanStatus.jsx';

/** After a launch, no item is shown until its favourite and edited flags have been read afresh. */
export function AfterResults({ children }) {
  if (useSelector(selectHasResults)) return children;
  return (
    <Message
      title="Checking your library"
      text="Favourites and edits are read again before anything is proposed."
    >
      <ScanStatus />
    </Message>
  );
}
