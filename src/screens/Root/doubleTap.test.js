import { noteSceneChange } from '@/components/ui/lastTap';
import { DOUBLE_TAP_GUARD } from './doubleTap';

const touch = (timestamp, pageX) => ({ nativeEvent: { timestamp, pageX, pageY: 800 } });

test('on a phone, only a touch on the spot of a tap that has just changed the scene is taken away', () => {
  const isTaken = DOUBLE_TAP_GUARD.onStartShouldSetResponderCapture;
  expect(isTaken(touch(1000, 100))).toBe(false);
  expect(isTaken(touch(1100, 100))).toBe(false);
  DOUBLE_TAP_GUARD.onTouchEnd(touch(1150, 100));
  expect(isTaken(touch(1300, 100))).toBe(false);
  noteSceneChange();
  expect([touch(1300, 105), touch(1300, 150), touch(1500, 100)].map(isTaken)).toEqual([true, false, false]);
});
