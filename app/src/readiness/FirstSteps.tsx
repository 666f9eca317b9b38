import { type FirstStep, firstSteps, type StepsDone } from '@compliance/domain/readiness/first-steps';
import Check from 'lucide-react-native/icons/check';
import { useGet, useSend, useSignedIn } from '../sync';
import { Badge, ConfirmButton, ListItem, RuledList, Section } from '../ui';

const steps = Object.keys(firstSteps) as FirstStep[];

/** Returns which steps are done. Undefined for roles other than admin, and once the steps are all done or hidden. */
export function useUnfinishedFirstSteps(): StepsDone | undefined {
  const { user, organisation } = useSignedIn();
  const isEnabled = user.role === 'admin' && !organisation.firstStepsHidden;
  const { data } = useGet<StepsDone>(isEnabled ? '/first-steps' : null);
  return data && steps.some((step) => !data[step]) ? data : undefined;
}

/** Leads a director through setting up. */
export function FirstSteps({ done }: { done: StepsDone }) {
  const { organisation } = useSignedIn();
  const send = useSend();
  const doneCount = steps.filter((step) => done[step]).length;
  return (
    <Section
      title="First steps"
      hint={`${doneCount} of ${steps.length} done`}
      action={
        <ConfirmButton
          label="Hide"
          about="First steps"
          kind="plain"
          title="Hide the first steps?"
          confirmLabel="Hide first steps"
          needsConnection
          onConfirm={() =>
            send('PATCH', '/organisation', { firstStepsHidden: true, updatedAt: organisation.updatedAt })
          }
        >
          The list goes for every director. You can still do each step from the menu.
        </ConfirmButton>
      }
    >
      <RuledList label="First steps">
        {steps.map((step) => (
          <ListItem
            key={step}
            title={firstSteps[step].title}
            to={firstSteps[step].path}
            aside={done[step] && <Badge label="Done" tone="success" icon={Check} />}
          />
        ))}
      </RuledList>
    </Section>
  );
}
