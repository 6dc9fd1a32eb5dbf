import { act, configure, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { afterOverlayCloses } from '@/components/ui/nativeModals';
import { Sheet } from '@/components/ui/Sheet';
import { isScreenCovered } from './fakeModal';
import { tap, toggle, type, wait } from './user';

configure({ asyncUtilTimeout: 20_000 });

test('a question about the time is followed by the one about the best', async () => {
  renderRouter('./src/navigations');
  await tap('Add bean');
  await type('Name', 'Nyeri AA');
  await tap('Save');
  await tap('New shot');
  await type('Dose', '18');
  await toggle('Personal best', true);
  await tap('Save');

  await tap('Duplicate');
  await type('Time', '30');
  await toggle('Personal best', true);
  await tap('Timer');
  await tap('Start');
  wait(2000);
  await tap('Close');
  await tap('Save');
  await tap('Keep 30 s');
  await tap('Replace');
  expect(await screen.findByText('This is the marked personal best')).toBeOnTheScreen();
});

function SheetThenDialog({ onSheetGone }) {
  const [step, setStep] = useState('sheet');
  const finish = () => {
    afterOverlayCloses(onSheetGone);
    setStep(null);
  };
  if (step === 'dialog') return <ConfirmDialog title="Sure?" text="" confirmLabel="Yes" onConfirm={finish} />;
  return (
    step && (
      <Sheet title="Sheet" onDismiss={finish}>
        <Button label="Ask" onPress={() => setStep('dialog')} />
      </Sheet>
    )
  );
}

test('a dialog can take the place of a sheet in one commit', async () => {
  renderRouter({ index: () => <SheetThenDialog /> });
  await tap('Ask');
  expect(await screen.findByText('Sure?')).toBeOnTheScreen();
});

test('what waits for a sheet runs once, soon after the system has taken it away', async () => {
  const onSheetGone = jest.fn(isScreenCovered);
  renderRouter({ index: () => <SheetThenDialog onSheetGone={onSheetGone} /> });
  const close = await screen.findByRole('button', { name: 'Close' });
  act(() => fireEvent.press(close));
  expect(onSheetGone).not.toHaveBeenCalled();
  wait(150);
  expect(onSheetGone).toHaveReturnedWith(false);
  wait(1000);
  expect(onSheetGone).toHaveBeenCalledTimes(1);
});
