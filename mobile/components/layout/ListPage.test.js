import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {ListPage} from './ListPage';

const list = ids => (
  <ListPage
    records={ids.map(id => ({id}))}
    renderRow={({id}) => <Text>{id}</Text>}
  />
);

test('a row’s size may arrive after a search has removed the row', async () => {
  render(list(['Amber', 'Bold', 'Copper']));
  let cell = await screen.findByText('Copper');
  while (!cell.props.onLayout) {
    cell = cell.parent;
  }
  const {onLayout} = cell.props;

  screen.rerender(list(['Amber']));
  const layout = {x: 0, y: 0, width: 358, height: 90};
  expect(() => onLayout({nativeEvent: {layout}})).not.toThrow();
});
