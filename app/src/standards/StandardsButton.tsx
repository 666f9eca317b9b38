import { organisations } from '@compliance/domain/organisation/organisation';
import { useCan } from '../records';
import { Button, type ButtonProps } from '../ui';

/** Takes a director to the choice of Practice Standards. Others see nothing. */
export const StandardsButton = (button: Pick<ButtonProps, 'label' | 'kind'>) =>
  useCan(organisations)('update') && <Button {...button} to="/standards" needsConnection />;
