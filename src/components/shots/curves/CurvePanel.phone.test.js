import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { decodeSamples, encodeSamples } from '@/redux/model/values/samples';
import { pull } from '@/testing/curves';
import CurvePanel from './CurvePanel';

const curveOf = (options) => decodeSamples(encodeSamples(pull(options)));

function show() {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <CurvePanel
        curve={curveOf({ flow: 2 })}
        references={[{ name: 'Previous', curve: curveOf({ flow: 1.5 }) }]}
        display={{ tempUnit: 'C', decimals: 1 }}
      />
    </SafeAreaInsetsContext>,
  );
  return screen.getByRole('slider', { name: 'Time on the curve' });
}

test('a finger reads both curves, also when it slides off the plot', () => {
  const chart = show();
  const [plot] = chart.findAll(({ type, props }) => typeof type === 'string' && props.onResponderGrant);
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 328 } } });
  fireEvent(plot, 'responderGrant', { nativeEvent: { pageX: 31, locationX: 0 } });
  expect(screen.getByText(/^At 0\.0\ss$/)).toBeOnTheScreen();
  // Outside the plot, `locationX` is that within another view.
  fireEvent(plot, 'responderMove', { nativeEvent: { pageX: 385, locationX: 4 } });
  expect(chart).toHaveAccessibilityValue({ text: /^33\.0 s, Weight — \(Previous: 36\.0 g\)/ });
});

test('a screen reader steps through the curve by seconds', () => {
  const chart = show();
  for (const actionName of ['decrement', ...Array(9).fill('increment'), 'decrement'])
    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } });
  expect(chart).toHaveAccessibilityValue({ now: 8, text: /^8\.0 s, Weight 4\.0 g \(Previous: 3\.0 g\), Flow 2\.0/ });
});
