import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';

test('a bean is added', async () => {
  renderRouter('./src/navigations');
  fireEvent.press(await screen.findByRole('button', { name: 'Add bean' }, { timeout: 20000 }));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Nyeri AA');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByRole('button', { name: 'New shot' })).toBeTruthy();
});
