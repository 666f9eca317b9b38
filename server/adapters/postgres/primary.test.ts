import { parseHostConfigs } from './primary';

test('each host of a URL gets the same credentials and database', () => {
  const shared = { user: 'owner', password: 'a,b@c', database: 'records', ssl: true };
  expect(
    parseHostConfigs('postgresql://owner:a,b%40c@first.example.org:5432,second.example.org:5433/records'),
  ).toMatchObject([
    { ...shared, host: 'first.example.org', port: 5432 },
    { ...shared, host: 'second.example.org', port: 5433 },
  ]);
});

test('a socket URL is one host', () => {
  expect(parseHostConfigs('postgresql:///records?host=/run/example')).toMatchObject([{ host: '/run/example' }]);
});
