import { act, render, screen } from '@testing-library/react-native';
import { StyleSheet, Text } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { List } from './List';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 100, width: 400, height: 60 } } };

function buildList(rows: string[]) {
  return <List data={rows} keyExtractor={(row) => row} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function getCell(row: string) {
  let element = screen.getByText(row);
  while (!element.props.onLayout) element = element.parent!;
  return element;
}

function isAnimated(row: string) {
  return 'animationName' in StyleSheet.flatten(getCell(row).props.style);
}

async function changeRows(initialRows: string[], rows: string[]) {
  render(buildList(initialRows));
  await screen.findByText(initialRows[0]!);
  screen.rerender(buildList(rows));
}

afterEach(() => jest.mocked(useReducedMotion).mockReturnValue(false));

test.each([
  ['removed', ['first']],
  ['moved', ['second']],
])('accepts a late layout event of a last row that was %s', async (_, remainingRows) => {
  render(buildList(['first', 'second']));
  await screen.findByText('second');
  const handleLayout = getCell('second').props.onLayout;
  screen.rerender(buildList(remainingRows));

  expect(() => act(() => handleLayout(LAYOUT_EVENT))).not.toThrow();
});

test('only the inserted row animates', async () => {
  await changeRows(['first'], ['new', 'first']);

  expect(['new', 'first'].filter(isAnimated)).toEqual(['new']);
});

test('a loaded page does not animate', async () => {
  const page = ['second', 'third', 'fourth', 'fifth'];

  await changeRows(['first'], ['first', ...page]);

  expect(page.filter(isAnimated)).toEqual([]);
});

test('an inserted row does not animate under reduced motion', async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);

  await changeRows(['first'], ['new', 'first']);

  expect(isAnimated('new')).toBe(false);
});
