import { Text, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectScan, startScan } from '../../state/stateApi.js';
import { formatNumber } from '../format.js';
import { styles } from '../styles.js';
import { SCAN_FAILURES, SCAN_PHASES } from '../wording.js';
import { Button } from './Button.jsx';
import { Warning } from './Warning.jsx';

/** A running scan's progress, or why it failed. The only part that renders as each item is read. */
export function ScanStatus() {
  const dispatch = useDispatch();
  const { status, phase, processed, total, failure } = useSelector(selectScan);
  if (status === 'failed') {
    return (
      <View style={styles.stack}>
        <Warning>{SCAN_FAILURES[failure] ?? SCAN_FAILURES.failed}</Warning>
        <Button title="Try again" look="outline" onPress={() => dispatch(startScan())} />
      </View>
    );
  }
  if (status !== 'running') return null;

  const name = SCAN_PHASES[phase] ?? SCAN_PHASES.listing;
  const count = total > 0 ? `${formatNumber(processed)} of ${formatNumber(total)}` : '';
  return (
    <View
      accessible
      role="progressbar"
      aria-label={name}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={processed}
      style={styles.stack}
    >
      <View style={styles.spread}>
        <Text style={[styles.explanation, styles.shrink]}>{name}</Text>
        <Text style={styles.explanation}>{count}</Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * processed) / (total || 1)}%` }]} />
      </View>
    </View>
  );
}
