import type { Register } from '@compliance/domain/records/register';
import { capitalised } from '@compliance/domain/records/wording';
import type { MenuEntry, ScreenDeclaration } from './declaration';

type Loaders = Record<'list' | 'create' | 'record' | 'edit', ScreenDeclaration['load']>;

/** A register's four usual screens, with the paths, titles and roles that follow from its declaration. */
export const declareRegisterScreens = (
  { name, noun, permissions }: Register,
  { menu, list, create, record, edit }: Loaders & { menu: MenuEntry },
): ScreenDeclaration[] => [
  { path: `/${name}`, title: capitalised(noun.many), access: permissions.read, menu, load: list },
  { path: `/${name}/new`, title: `New ${noun.one}`, access: permissions.create, load: create },
  { path: `/${name}/:id`, title: capitalised(noun.one), access: permissions.read, load: record },
  { path: `/${name}/:id/edit`, title: `Edit ${noun.one}`, access: permissions.update, load: edit },
];
