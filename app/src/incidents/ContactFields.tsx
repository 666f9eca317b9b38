import type { ReviewInput } from '@compliance/domain/incidents/inputs';
import { mostContacts, parts } from '@compliance/domain/incidents/review';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { Button, CheckboxField, Heading, optionsOf, RadiosField, Row, Rule, Stack, TextField } from '../ui';

export function ContactFields() {
  const { control } = useFormContext<ReviewInput>();
  const { fields, append, remove } = useFieldArray({ control, name: 'contacts', keyName: 'key' });
  const witnessed = useWatch({ control, name: 'contacts' })?.some(({ part }) => part === 'witness');
  const add = (part: keyof typeof parts) => append({ name: '', part, contact: '' });
  return (
    <>
      {fields.map(({ key }, index) => (
        <Stack key={key} role="group" aria-label={`Person ${index + 1}`}>
          <Row justify="space-between">
            <Heading level={3}>{`Person ${index + 1}`}</Heading>
            <Button label="Remove" about={`Person ${index + 1}`} kind="plain" onPress={() => remove(index)} />
          </Row>
          <TextField name={`contacts.${index}.name`} label="Name" autoComplete="off" />
          <RadiosField name={`contacts.${index}.part`} label="Part in the incident" options={optionsOf(parts)} inline />
          <TextField name={`contacts.${index}.contact`} label="Contact details" autoComplete="off" />
          <Rule />
        </Stack>
      ))}
      {fields.length < mostContacts && (
        <Row wrap>
          <Button label="Add a person" icon={Plus} onPress={() => add(fields.length === 0 ? 'affected' : 'involved')} />
          <Button label="Add a witness" icon={Plus} onPress={() => add('witness')} />
        </Row>
      )}
      {!witnessed && <CheckboxField name="unwitnessed" label="There were no witnesses" />}
    </>
  );
}
