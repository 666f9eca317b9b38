import { tasks } from '@compliance/domain/tasks/task';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { declareRegisterScreens } from '../navigation/registerScreens';

export const taskScreens = declareRegisterScreens(tasks, {
  menu: { icon: ListChecks, group: 'home', order: 30 },
  list: async () => (await import('./TaskList')).TaskList,
  create: async () => (await import('./TaskForm')).NewTask,
  record: async () => (await import('./TaskDetail')).TaskDetail,
  edit: async () => (await import('./TaskForm')).EditTask,
});
