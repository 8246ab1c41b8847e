import { CircleAlert } from 'lucide-react';
import { Notice } from '../Notice';

export function FormError({ message }: { message: string | null | undefined }) {
  return message ? (
    <Notice icon={CircleAlert} color="danger" message={message} />
  ) : null;
}
