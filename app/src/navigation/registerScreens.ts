import type { Register } from '@compliance/domain/records/register';
import { capitalised } from '@compliance/domain/records/wording';
import type { MenuEntry, ScreenDeclaration } from './declaration';

type Loader = ScreenDeclaration['load'];

interface RegisterScreens {
  menu?: MenuEntry;
  list: Loader;
  /** Omitted for incidents and complaints, whose forms are declared in `reports/`. */
  create?: Loader;
  record: Loader;
  edit: Loader;
}

/** A register's usual screens, with the paths, titles and roles that follow from its declaration. */
export const declareRegisterScreens = (
  { name, noun, permissions }: Register,
  { menu, list, create, record, edit }: RegisterScreens,
): ScreenDeclaration[] => [
  { path: `/${name}`, title: capitalised(noun.many), access: permissions.read, menu, load: list },
  ...(create ? [{ path: `/${name}/new`, title: `New ${noun.one}`, access: permissions.create, load: create }] : []),
  { path: `/${name}/:id`, title: capitalised(noun.one), access: permissions.read, load: record },
  { path: `/${name}/:id/edit`, title: `Edit ${noun.one}`, access: permissions.update, load: edit },
];
