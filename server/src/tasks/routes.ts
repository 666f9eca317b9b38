import { newTaskBody, taskChanges } from '@compliance/domain/tasks/inputs';
import { requireDeletable } from '@compliance/domain/tasks/rules';
import { tasks } from '@compliance/domain/tasks/task';
import type { Feature } from '../feature';
import { registerRoutes } from '../records/routes';
import { createTask, prepareRestore, updateTask } from './commands';

export const tasksFeature: Feature = {
  routes: registerRoutes(tasks, {
    create: { body: newTaskBody, command: createTask },
    update: { body: taskChanges, command: updateTask, roles: tasks.permissions.complete },
    allowDelete: requireDeletable,
    allowRestore: prepareRestore,
  }),
};
