import { Text } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SWIPE_DISTANCE } from '../../constants.js';
import { colors, styles } from '../styles.js';

const AT_REST = { x: 0, y: 0 };

const LABELS = {
  left: { text: 'Accept suggestion', backgroundColor: colors.danger },
  right: { text: 'Keep all', backgroundColor: colors.action },
  up: { text: 'Pick by hand', backgroundColor: colors.toast },
};

function directionOf({ x, y }) {
  'worklet';
  if (Math.abs(x) > Math.abs(y)) {
    if (Math.abs(x) < SWIPE_DISTANCE) return null;
    return x < 0 ? 'left' : 'right';
  }
  return y <= -SWIPE_DISTANCE ? 'up' : null;
}

/** Says what letting go would do. */
function Label({ direction, drag }) {
  const { text, backgroundColor } = LABELS[direction];
  const visibility = useAnimatedStyle(() => ({
    opacity: directionOf(drag.get()) === direction ? 1 : 0,
  }));
  return (
    <Animated.View
      aria-hidden
      style={[styles.swipeLabel, styles.untouchable, { backgroundColor }, visibility]}
    >
      <Text style={[styles.strong, { color: colors.onFill }]}>{text}</Text>
    </Animated.View>
  );
}

/** Follows the finger, and calls `onSwipe` with left, right or up when it lifts far enough away. */
export function Swipeable({ isEnabled, onSwipe, children }) {
  const drag = useSharedValue(AT_REST);
  const pan = Gesture.Pan()
    .withTestId('swipe')
    .enabled(isEnabled)
    .maxPointers(1)
    .onUpdate((event) => drag.set({ x: event.translationX, y: event.translationY }))
    .onEnd((event, isCompleted) => {
      const direction = directionOf({ x: event.translationX, y: event.translationY });
      // A swipe that the system interrupts, for a call or a notification, decides nothing.
      if (isCompleted && direction) scheduleOnRN(onSwipe, direction);
      drag.set(withTiming(AT_REST));
    });
  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: drag.get().x }, { translateY: Math.min(drag.get().y, 0) }],
  }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View testID="main-picture" style={styles.stage}>
        <Animated.View style={[styles.cover, following]}>{children}</Animated.View>
        {Object.keys(LABELS).map((direction) => (
          <Label key={direction} direction={direction} drag={drag} />
        ))}
      </Animated.View>
    </GestureDetector>
  );
}
