import { getMessageRoute } from '../messageRoute';

test('a path of the app is kept', () => {
  expect(getMessageRoute({ path: '/reports/a1?tab=comments' })).toBe('/reports/a1?tab=comments');
});

test.each(['https://naqous.example', '//naqous.example', 'tel:123', ''])(
  'the path "%s" opens Daily',
  (path) => {
    expect(getMessageRoute({ path })).toBe('/');
  },
);
