export type { ScreenDeclaration } from './declaration';
export { hrefOf, type Query } from './href';
export { useRoute, useRouteId, useRouter } from './router';
