import { audiences, distinctPositions } from '@compliance/domain/policies/audience';
import type { PolicyInput } from '@compliance/domain/policies/inputs';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { usePositionTitles } from '../positions/titles';
import { CheckboxesField, optionsOf, RadiosField } from '../ui';

export function AudienceFields() {
  const [audience, positions = []] = useWatch<PolicyInput, ['audience', 'positions']>({
    name: ['audience', 'positions'],
  });
  return (
    <>
      <RadiosField
        name="audience"
        label="Who must read it"
        options={optionsOf(audiences)}
        hint="They are asked to acknowledge it. All staff can open an approved policy either way."
      />
      {audience === 'positions' && <PositionsField chosen={positions} />}
    </>
  );
}

function PositionsField({ chosen }: { chosen: string[] }) {
  // A position that no worker holds any more stays on offer, so that it can be unticked and ticked again.
  const [atFirst] = useState(chosen);
  const offered = distinctPositions([...atFirst, ...usePositionTitles()]);
  return (
    <CheckboxesField
      name="positions"
      label="Positions"
      options={offered.map((name) => ({ value: name, label: name }))}
      hint="To see another position here, add it under Workforce."
    />
  );
}
