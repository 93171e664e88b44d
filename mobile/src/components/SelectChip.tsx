import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from './Chip';
import { ListRow } from './ListRow';
import { Sheet } from './overlays/Sheet';

interface Props<Value> {
  /** What is being chosen. It is the title of the sheet. */
  title: string;
  /** The words for choosing none of the values. */
  noneLabel: string;
  values: readonly Value[];
  value: Value | undefined;
  labelOf: (value: Value) => string;
  onChange: (value: Value | undefined) => void;
}

/** One chip for a choice that has too many values to show at once. It lists them in a sheet. */
export function SelectChip<Value extends string>({
  title,
  noneLabel,
  values,
  value,
  labelOf,
  onChange,
}: Props<Value>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const wordsFor = (each: Value | undefined): string => (each ? labelOf(each) : noneLabel);

  function choose(each: Value | undefined): void {
    onChange(each);
    setOpen(false);
  }

  return (
    <>
      <Chip
        label={wordsFor(value)}
        spokenLabel={`${title} ${wordsFor(value)}`}
        endIcon="chevron-down"
        selected={!!value}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <ScrollView>
            {[undefined, ...values].map((each) => (
              <ListRow key={each ?? ''} label={wordsFor(each)} chosen={each === value} onPress={() => choose(each)} />
            ))}
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}
