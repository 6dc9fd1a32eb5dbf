import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import { ThemeProvider } from '@/components/theme/ThemeProvider';
import { layOut } from '@/testing/phone/fakeLayout';
import { Picker } from './Picker';

// The field is drawn on its own here, with no navigator around it.
jest.mock('expo-router', () => ({ ...jest.requireActual('expo-router'), useIsFocused: () => true }));

const OPTIONS = ['Niche', 'Hand mill'].map((label) => ({ value: label.toLowerCase(), label }));
const PHONE = { width: 411.43, height: 914.29, scale: 2.625 };
const FIELD = { x: 17, y: 120, width: 377.43, height: 50 };

const press = async (role, name) => {
  const control = await screen.findByRole(role, { name }, { timeout: 20_000 });
  await act(async () => fireEvent.press(control));
};

function show(props) {
  const onChange = jest.fn();
  render(<Picker label="Grinder" listOptions={() => OPTIONS} onChange={onChange} {...props} />, {
    wrapper: ThemeProvider,
  });
  return onChange;
}

/** Opens the list, chooses from it, and says where it was. */
async function choose() {
  const onChange = show();
  await press('button', 'Grinder: None');
  await screen.findByRole('radio', { name: 'Niche' }, { timeout: 20_000 });
  const place = screen.UNSAFE_queryByType(Dropdown)?.props.dropdownPosition ?? 'sheet';
  await press('radio', 'Hand mill');
  expect(onChange.mock.calls).toEqual([['hand mill']]);
  expect(screen.queryByRole('radio')).toBeNull();
  return place;
}

beforeEach(() => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
  layOut(PHONE, FIELD);
});

test.each([400, 420, 440, 560])('the list drops from its field at %i dpi', async (dpi) => {
  layOut({ ...PHONE, scale: dpi / 160 }, FIELD);
  expect(await choose()).toBe('bottom');
});

test.each([
  ['top', 'near the bottom', PHONE, { y: 800 }],
  ['sheet', 'on a phone on its side', { ...PHONE, width: PHONE.height, height: PHONE.width }, { y: 180 }],
  ['sheet', 'half out of the window', PHONE, { y: 912 }],
  ['sheet', 'that measures under 1 dp', PHONE, { width: 1 }],
])('the list is at the %s for a field %s', async (place, _, window, frame) => {
  layOut(window, { ...FIELD, ...frame });
  expect(await choose()).toBe(place);
});

test('VoiceOver gets the sheet, and TalkBack the dropdown', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  expect(await choose()).toBe(Platform.OS === 'ios' ? 'sheet' : 'bottom');
});
