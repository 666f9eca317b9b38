import { expect, link, openMenu, signIn, test } from './support';

const modules = [
  { menuLabel: 'Tasks', path: '/tasks', emptyTitle: 'No open tasks' },
  { menuLabel: 'Incidents', path: '/incidents', emptyTitle: 'No incidents yet' },
  { menuLabel: 'Complaints', path: '/complaints', emptyTitle: 'No complaints yet' },
  { menuLabel: 'Workforce', path: '/workers', emptyTitle: 'No workers yet' },
  { menuLabel: 'Obligations', path: '/obligations', emptyTitle: 'No obligations yet' },
  { menuLabel: 'Policies', path: '/policies', emptyTitle: 'No policies yet' },
  { menuLabel: 'Risks', path: '/risks', emptyTitle: 'No risks yet' },
  { menuLabel: 'Improvements', path: '/improvements', emptyTitle: 'No improvements yet' },
  { menuLabel: 'Conflicts of interest', path: '/conflicts', emptyTitle: 'No conflicts of interest recorded' },
];

test('acceptance check 2: each module of a new organisation shows an empty state with "New"', async ({
  page,
  provider,
}) => {
  await signIn(page, provider.admin);
  for (const { menuLabel, path, emptyTitle } of modules) {
    await openMenu(page, menuLabel);
    await expect(page.getByText(emptyTitle)).toBeVisible();
    await expect(link(page, 'New')).toHaveAttribute('href', `/app${path}/new`);
  }
});
