import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ScreenList } from '../../src/components/ScreenList';
import { renderWithSession } from '../support/renderWithSession';

function buildList(names) {
  return (
    <ScreenList data={names} renderItem={({ item }) => <Text>{item}</Text>} />
  );
}

function getLayoutHandler(text) {
  let cell = screen.getByText(text);
  while (!cell.props.onLayout) {
    cell = cell.parent;
  }
  return cell.props.onLayout;
}

test('ignores a layout event that arrives after its row was removed', async () => {
  await renderWithSession(buildList(['Alder', 'Birch', 'Cedar']));
  const deliverLayout = getLayoutHandler('Cedar');

  await screen.rerenderAsync(buildList(['Alder']));

  expect(() =>
    deliverLayout({ nativeEvent: { layout: { width: 400, height: 80 } } }),
  ).not.toThrow();
});
