import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  enterBackground,
  enterForeground,
  launch,
  selectScanStatus,
} from '../../state/stateApi.js';

function Awake() {
  // A browser may refuse the lock, and then complains when it is given back.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Starts the store, tells it when the app leaves and returns, and keeps the screen on for a scan. */
export function Lifecycle() {
  const dispatch = useDispatch();
  const isScanning = useSelector(selectScanStatus) === 'running';

  useEffect(() => {
    dispatch(launch());
    // iOS is also "inactive" behind its own prompts, and that is no reason to pause.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') dispatch(enterForeground());
      if (state === 'background') dispatch(enterBackground());
    });
    return () => {
      subscription.remove();
      dispatch(enterBackground());
    };
  }, [dispatch]);

  return isScanning && <Awake />;
}
