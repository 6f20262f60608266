import { ScrollView, Text, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { restore, selectIsPro, startScan } from '../state/stateApi.js';
import { Button } from './parts/Button.jsx';
import { Screen } from './parts/Screen.jsx';
import { StoreStatus, useStoreCall } from './parts/StoreStatus.jsx';
import { styles } from './styles.js';

export function Settings({ navigation }) {
  const dispatch = useDispatch();
  const isPro = useSelector(selectIsPro);
  const { outcome, isBusy, call } = useStoreCall();

  function rescan() {
    dispatch(startScan());
    navigation.popTo('Home');
  }

  return (
    <Screen title="Settings" hasTabs>
      <ScrollView>
        <View style={[styles.section, styles.ruled]}>
          <Button title="Rescan" look="outline" onPress={rescan} />
          <Text style={styles.explanation}>
            Looks at new and changed items, and tries skipped ones again. Your decisions are kept.
          </Text>
        </View>
        <View style={[styles.section, styles.ruled]}>
          <Button
            title="Restore purchase"
            look="outline"
            disabled={isBusy}
            onPress={() => call(restore)}
          />
          <Text style={styles.explanation}>
            {isPro
              ? 'Every category is unlocked.'
              : 'Unlocks the paid categories if you have bought them before.'}
          </Text>
          <StoreStatus outcome={outcome} isBusy={isBusy} />
        </View>
        <View style={styles.section}>
          <Text role="heading" style={styles.strong}>
            Privacy
          </Text>
          <Text style={styles.body}>
            All comparison happens on this phone. No photo, thumbnail or identifier leaves it. There
            is no account, no advertising and no analytics.
          </Text>
          <Text style={styles.body}>
            The only data collected is purchase data, and it is not linked to your identity.
          </Text>
        </View>
      </ScrollView>
    </Screen>
  );
}
