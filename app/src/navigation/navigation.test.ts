import { hrefOf, matchPath, placeOf } from './href';
import { createJourney } from './journey';

test('a query survives the trip through an address', () => {
  const query = { q: 'a&b=c #1? 100% Nguyễn+', status: 'open,done' };
  expect(placeOf(`${hrefOf('/tasks', { ...query, empty: '' })}#code=x-1`)).toEqual({
    path: '/tasks',
    query,
    fragment: { code: 'x-1' },
  });
});

test('a path gives only values that are safe in an API path', () => {
  expect(matchPath('/tasks/:id/edit', '/tasks/a-1/edit')).toEqual({ id: 'a-1' });
  for (const path of ['/tasks', '/tasks/..', '/tasks/%2e%2e', '/risks/1'])
    expect(matchPath('/tasks/:id', path)).toBeNull();
});

describe('where the app goes when the user changes', () => {
  function journeyAt(userId, ...hrefs) {
    const journey = createJourney((path) => !['/sign-in', '/accept-invite'].includes(path));
    expect(journey.begin(userId, false)).toBeUndefined();
    for (const href of hrefs) journey.visit(href);
    return journey;
  }

  test('a deep link survives signing in, even by way of other screens', () => {
    expect(journeyAt(undefined, '/tasks/1?asAt=2027-01-01', '/sign-in').begin('mai', false)).toBe(
      '/tasks/1?asAt=2027-01-01',
    );
    expect(journeyAt(undefined, '/accept-invite').begin('mai', false)).toBe('/');
  });

  test.each([
    ['mai', '/tasks/1'],
    ['sam', '/'],
  ])('after the sign-in of mai runs out, %s starts at %s', (next, href) => {
    const journey = journeyAt('mai', '/tasks/1');
    journey.visit(journey.begin(undefined, true));
    expect(journey.begin(next, false)).toBe(href);
  });

  test('signing out forgets the place, but keeps a link that was waiting for it', () => {
    const journey = journeyAt('mai', '/settings');
    expect(journey.begin(undefined, false)).toBe('/sign-in');
    expect(journey.begin('mai', false)).toBe('/');
    expect(journeyAt('mai', '/accept-invite#code=1').begin(undefined, false)).toBe('/accept-invite#code=1');
  });
});
