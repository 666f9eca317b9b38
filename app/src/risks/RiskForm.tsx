import { type RiskInput, riskInput } from '@compliance/domain/risks/inputs';
import { ratingOf, riskLevels } from '@compliance/domain/risks/rating';
import { type Risk, risks } from '@compliance/domain/risks/risk';
import Gauge from 'lucide-react-native/icons/gauge';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { OwnerFields } from '../obligations/OwnerFields';
import { RecordForm, WithRecord } from '../records';
import { useSignedIn } from '../sync';
import { Deferred, Grid, LongTextField, Notice, RadiosField, SuggestField, TextField, useAnnouncer } from '../ui';
import { levelTones } from './badges';
import { consequenceSteps, likelihoodSteps } from './scales';

export const NewRisk = () => <RiskForm />;

export const EditRisk = () => <WithRecord register={risks}>{(risk) => <RiskForm risk={risk} />}</WithRecord>;

function RiskForm({ risk }: { risk?: Risk }) {
  const { user, organisation } = useSignedIn();
  return (
    <RecordForm
      register={risks}
      input={riskInput}
      record={risk}
      start={{ title: '', category: '', controls: '', ownerId: user.id }}
    >
      <TextField name="title" label="Title" hint="What could go wrong." />
      <SuggestField name="category" label="Category" suggestions={organisation.riskCategories} />
      <Grid min={160}>
        <RadiosField name="likelihood" label="Likelihood" options={likelihoodSteps} />
        <RadiosField name="consequence" label="Consequence" options={consequenceSteps} />
      </Grid>
      <LiveRating />
      <Deferred>
        <LongTextField
          name="controls"
          label="Controls"
          optional
          hint="What is in place to prevent it or limit the harm."
        />
        <OwnerFields />
      </Deferred>
    </RecordForm>
  );
}

function LiveRating() {
  const [likelihood, consequence] = useWatch<RiskInput, ['likelihood', 'consequence']>({
    name: ['likelihood', 'consequence'],
  });
  const { announce } = useAnnouncer();
  const rating = likelihood && consequence ? ratingOf({ likelihood, consequence }) : undefined;
  const words = rating ? `Rating: ${rating.score} ${riskLevels[rating.level]}` : '';
  useEffect(() => announce(words), [announce, words]);
  return (
    <Notice tone={rating ? levelTones[rating.level] : 'neutral'} icon={Gauge} title={words || 'Rating'}>
      {rating ? `Likelihood ${likelihood} × consequence ${consequence}.` : 'Appears once you have picked both.'}
    </Notice>
  );
}
