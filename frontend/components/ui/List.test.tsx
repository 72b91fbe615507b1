import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { List } from './List';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 100, width: 400, height: 60 } } };

function buildList(rows: string[]) {
  return <List data={rows} keyExtractor={(row) => row} renderItem={({ item }) => <Text>{item}</Text>} />;
}

async function findLayoutHandler(row: string) {
  let element = await screen.findByText(row);
  while (!element.props.onLayout) element = element.parent!;
  return element.props.onLayout;
}

test.each([
  ['removed', ['first']],
  ['moved', ['second']],
])('accepts a late layout event of a last row that was %s', async (_, remainingRows) => {
  render(buildList(['first', 'second']));
  const handleLayout = await findLayoutHandler('second');
  screen.rerender(buildList(remainingRows));

  expect(() => act(() => handleLayout(LAYOUT_EVENT))).not.toThrow();
});
