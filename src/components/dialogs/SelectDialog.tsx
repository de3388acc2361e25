import type { ChoiceDialogProps } from './ChoiceDialog';
import { ChoiceDialog } from './ChoiceDialog';
import { SearchDialog } from './SearchDialog';

const MIN_SEARCHABLE_OPTION_COUNT = 10;

/** A `ChoiceDialog`, or a `SearchDialog` when `options` is long. */
export function SelectDialog(props: ChoiceDialogProps<string>) {
  return props.options.length >= MIN_SEARCHABLE_OPTION_COUNT ? (
    <SearchDialog {...props} />
  ) : (
    <ChoiceDialog {...props} />
  );
}
