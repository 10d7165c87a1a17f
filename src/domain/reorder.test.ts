import { buildProduct } from '../../test/fakes/recordBuilders';
import { formatDaysLeft, sortByUrgency } from './reorder';

it.each([
  ['6', '41', 'About 1 day left'],
  ['20', '14', 'About 10 days left'],
  ['0.1', '0.7', 'About 1 day left'],
  ['0.25', '7', 'Less than a day left'],
  ['500', '1', 'Over a year left'],
  ['3', '0', 'No sales in 7 days'],
  ['3', '-2', 'No sales in 7 days'],
  ['0', '0', 'None left'],
  ['-3', '14', 'None left'],
])('describes stock %s with %s sold as "%s"', (stock, sold7d, expected) => {
  expect(formatDaysLeft(buildProduct({ stock, sold7d }), 'en-US')).toBe(expected);
});

it('sorts by days left, with sold-out best sellers first and unsold stock last', () => {
  const entries = [
    { id: 'unsold', stock: '1', sold7d: '0' },
    { id: 'returned', stock: '1', sold7d: '-1' },
    { id: 'seven days', stock: '2', sold7d: '2' },
    { id: 'out, slow', stock: '-3', sold7d: '1' },
    { id: 'one day', stock: '10', sold7d: '70' },
    { id: 'out, fast', stock: '0', sold7d: '50' },
  ].map((fields) => ({ product: buildProduct(fields) }));

  const ids = sortByUrgency(entries).map(({ product }) => product.id);

  expect(ids).toEqual(['out, fast', 'out, slow', 'one day', 'seven days', 'unsold', 'returned']);
});
