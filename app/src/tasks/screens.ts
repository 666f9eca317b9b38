import { tasks } from '@compliance/domain/tasks/task';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ScreenDeclaration } from '../navigation';

const { read, create, update } = tasks.permissions;

export const taskScreens: ScreenDeclaration[] = [
  {
    path: '/tasks',
    title: 'Tasks',
    access: read,
    menu: { icon: ListChecks, group: 'home', order: 30 },
    load: async () => (await import('./TaskList')).TaskList,
  },
  { path: '/tasks/new', title: 'New task', access: create, load: async () => (await import('./TaskForm')).NewTask },
  { path: '/tasks/:id', title: 'Task', access: read, load: async () => (await import('./TaskDetail')).TaskDetail },
  {
    path: '/tasks/:id/edit',
    title: 'Edit task',
    access: update,
    load: async () => (await import('./TaskForm')).EditTask,
  },
];
