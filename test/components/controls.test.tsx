import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { ConfirmationDialog } from '../../src/components/ConfirmationDialog';
import { SearchField } from '../../src/components/SearchField';
import { Segments } from '../../src/components/Segments';
import { SettingsRow } from '../../src/components/SettingsRow';
import { ToastHost } from '../../src/components/ToastHost';
import { ServicesContext } from '../../src/services/ServicesContext';
import { StoresContext } from '../../src/stores/StoresContext';
import { pressButton, pressRadio } from '../support/actions';
import { createDevice, loadStores } from '../support/device';

async function renderComponent(element) {
  const device = createDevice();
  const stores = await loadStores(device);
  await render(
    <ServicesContext value={device}>
      <StoresContext value={stores}>{element}</StoresContext>
    </ServicesContext>,
  );
  return stores;
}

test('a settings row with a toggle is one switch', async () => {
  const onChange = jest.fn();
  await renderComponent(<SettingsRow title="History" toggle={{ value: true, onChange }} />);
  await fireEvent.press(screen.getByRole('switch', { name: 'History', checked: true }));
  expect(onChange).toHaveBeenCalledWith(false);
});

test('pressing the selected segment changes nothing', async () => {
  const onChange = jest.fn();
  await renderComponent(
    <Segments label="Speed" options={[{ value: 1, label: 'Normal' }]} value={1} onChange={onChange} />,
  );
  await pressRadio('Normal');
  expect(onChange).not.toHaveBeenCalled();
});

test('the search field’s clear button empties it', async () => {
  const onChangeText = jest.fn();
  await renderComponent(<SearchField label="Search" value="fish" onChangeText={onChangeText} />);
  await pressButton('Clear search');
  expect(onChangeText).toHaveBeenCalledWith('');
});

test('cancelling a confirmation does not confirm it', async () => {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderComponent(
    <ConfirmationDialog
      isVisible
      icon="trash"
      title="Delete?"
      message="For good."
      confirmLabel="Delete"
      {...handlers}
    />,
  );
  await pressButton('Cancel');
  expect(handlers.onCancel).toHaveBeenCalledTimes(1);
  expect(handlers.onConfirm).not.toHaveBeenCalled();
});

test('a toast’s action runs once and dismisses the toast', async () => {
  const onPress = jest.fn();
  const { toast } = await renderComponent(<ToastHost />);
  await act(async () => toast.show({ message: 'Deleted', action: { label: 'Undo', onPress } }));
  await pressButton('Undo');
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});

test('a toast dismisses itself after three seconds', async () => {
  const { toast } = await renderComponent(<ToastHost />);
  jest.useFakeTimers();
  await act(async () => toast.show({ message: 'Copied' }));
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect(screen.queryByText('Copied')).toBeNull();
});
