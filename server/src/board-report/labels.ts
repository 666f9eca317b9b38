import { complainantKinds } from '@compliance/domain/complaints/complaint';
import { organisations } from '@compliance/domain/organisation/organisation';
import { standardModules } from '@compliance/domain/standards/standards';

// Any free text can contain a participant's name, including an entry that the organisation added to its own lists.
// These functions map such text to a built-in label, and are the only way from a free-text field into the report.

function createLabelLookup(builtInLabels: readonly string[], fallbackLabel: string) {
  const labelsByKey = new Map(builtInLabels.map((label) => [label.toLowerCase(), label]));
  return (text: string) => labelsByKey.get(text.toLowerCase()) ?? fallbackLabel;
}

export const getIncidentTypeLabel = createLabelLookup(organisations.own.incidentTypes.blank, 'Other');

export const getComplainantKindLabel = createLabelLookup(complainantKinds, 'Other');

export const getRiskCategoryLabel = createLabelLookup(organisations.own.riskCategories.blank, 'Other');

export const getModuleLabel = createLabelLookup(
  standardModules.map(({ title }) => title),
  'Other obligations',
);
