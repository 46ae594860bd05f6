import { DeleteDataRow } from './DeleteDataRow';
import { FeedbackRow } from './FeedbackRow';

/** Two rows without padding, for a `Card`. */
export function DataSettings() {
  return (
    <>
      <FeedbackRow />
      <DeleteDataRow />
    </>
  );
}
