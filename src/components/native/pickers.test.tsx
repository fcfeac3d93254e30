import { PortalProvider } from '@gorhom/portal';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { advanceTime } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import { i18n } from '../../utils/i18n/i18n';
import { RuntimeContext } from '../runtime/useRuntime';
import { AndroidDatePicker } from './DatePicker';
import { TimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

beforeEach(() => jest.clearAllMocks());

async function renderPicker(Picker, props) {
  const handlers = { onSelect: jest.fn(), onCancel: jest.fn() };
  const services = await createFakeServices();
  render(
    <I18nextProvider i18n={i18n}>
      <RuntimeContext value={{ services }}>
        <PortalProvider>
          <Picker title="Picker" {...props} {...handlers} />
        </PortalProvider>
      </RuntimeContext>
    </I18nextProvider>,
  );
  await advanceTime(0);
  return handlers;
}

describe('the Android date dialog', () => {
  let handlers;
  let dialogOptions;

  beforeEach(async () => {
    handlers = await renderPicker(AndroidDatePicker, { initialDate: '2020-03-01' });
    [dialogOptions] = DateTimePickerAndroid.open.mock.lastCall;
  });

  test('reports the selected date', () => {
    dialogOptions.onValueChange({}, new Date(1900, 0, 1, 12));
    expect(handlers.onSelect).toHaveBeenCalledWith('1900-01-01');
  });

  test('cancels if it fails to open', () => {
    dialogOptions.onError(new Error('Not attached to an Activity'));
    expect(handlers.onCancel).toHaveBeenCalledTimes(1);
  });

  test('closes on unmount', () => {
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('the iOS time picker', () => {
  test('shows initialTime in UTC', async () => {
    await renderPicker(TimePicker, { initialTime: '08:30' });
    expect(screen.UNSAFE_getByType('NativePicker').props).toMatchObject({
      timeZoneName: 'UTC',
      value: new Date('2025-01-15T08:30:00Z'),
    });
  });

  test('reports the selected time', async () => {
    const { onSelect } = await renderPicker(TimePicker, { initialTime: '08:30' });
    const picker = screen.UNSAFE_getByType('NativePicker');
    fireEvent(picker, 'valueChange', {}, new Date('2025-01-15T19:05:00Z'));
    await pressButton('Done');
    expect(onSelect).toHaveBeenCalledWith('19:05');
  });
});
