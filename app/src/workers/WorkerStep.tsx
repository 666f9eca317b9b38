import { type Worker, workers } from '@compliance/domain/workers/worker';
import type { ReactNode } from 'react';
import { useRouteId, useRouter } from '../navigation';
import { WithRecord } from '../records';
import { useSend } from '../sync';
import { Screen, useAnnouncer } from '../ui';

/** Gives a function that says what was done and returns to the worker. */
export function useFinish() {
  const [router, id, { toast }] = [useRouter(), useRouteId(), useAnnouncer()];
  return (done: string) => {
    toast(done);
    router.back(`/workers/${id}`);
  };
}

type Post = (subPath: string, body: object, done: string) => Promise<void>;

/** A screen that posts one thing to the worker in the path, and then returns to them. */
export function WorkerStep({ title, children }: { title: string; children(worker: Worker, post: Post): ReactNode }) {
  const [path, send, finish] = [`/workers/${useRouteId()}`, useSend(), useFinish()];
  const post: Post = async (subPath, body, done) => {
    await send('POST', `${path}/${subPath}`, body);
    finish(done);
  };
  return (
    <WithRecord register={workers}>
      {(worker) => (
        <Screen title={title} subtitle={worker.name} back={path} width="form">
          {children(worker, post)}
        </Screen>
      )}
    </WithRecord>
  );
}
