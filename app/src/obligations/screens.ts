import { obligations } from '@compliance/domain/obligations/obligation';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { declareRegisterScreens } from '../navigation/registerScreens';

const forms = () => import('./ObligationForm');

export const obligationScreens = declareRegisterScreens(obligations, {
  menu: { icon: ClipboardCheck, group: 'governance', order: 10 },
  list: async () => (await import('./ObligationList')).ObligationList,
  create: async () => (await forms()).NewObligation,
  record: async () => (await import('./ObligationDetail')).ObligationDetail,
  edit: async () => (await forms()).EditObligation,
});
