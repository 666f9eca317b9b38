export type { ScreenDeclaration } from './declaration';
export { hrefOf, type Query } from './href';
export { useHasScreen, useRoute, useRouteId, useRouter } from './router';
