import { fireEvent, screen } from '@testing-library/react-native';

import { openTab } from './actions';

export async function openDictionary(): Promise<void> {
  await openTab('Dictionary');
  await screen.findByText(/entries, all offline$/);
}

export async function typeQuery(query: string): Promise<void> {
  await fireEvent.changeText(screen.getByRole('searchbox'), query);
}

/** The list is virtualized, so these are its first rows. */
export function listHeadwords(): string[] {
  return screen.queryAllByTestId('headword').map((element) => element.props.children);
}

/** Reports the sizes that a phone would, so that the list renders beyond its first rows. */
export async function layOutList(): Promise<void> {
  const list = screen.getByTestId('dictionary-list');
  await fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
  await fireEvent(list, 'contentSizeChange', 390, 1000);
}

/** Returns every entry of the list, rendered or not. */
export function listEntries() {
  return screen.getByTestId('dictionary-list').props.data.flatMap((item) => item.entry ?? []);
}
