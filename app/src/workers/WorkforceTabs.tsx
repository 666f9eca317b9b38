import { seesRestricted } from '@compliance/domain/users/roles';
import { hrefOf, useRoute, useRouter } from '../navigation';
import { useAsAt } from '../records';
import { useSignedIn } from '../sync';
import { optionsOf, Tabs } from '../ui';

const tabs = optionsOf<string>({ '/workers': 'Workers', '/credentials': 'Credentials', '/positions': 'Positions' });

export function WorkforceTabs() {
  const [router, { path }, asAt, { user }] = [useRouter(), useRoute(), useAsAt(), useSignedIn()];
  if (!seesRestricted(user)) return null;
  return (
    <Tabs
      label="Workforce lists"
      options={tabs}
      value={path}
      onChange={(next) => router.replace(hrefOf(next, { asAt }))}
    />
  );
}
