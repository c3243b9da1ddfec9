import {OptionCard} from './Choices';
import {Sheet} from './Sheet';
import {Column} from './Stack';

/** A sheet of `options`, each `{value, label}`. A choice calls `onClose` and `onChange`. */
export function ChoiceSheet({title, options, value, onChange, onClose}) {
  function selectOption(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Column role="radiogroup" gap={8}>
        {options.map(option => (
          <OptionCard
            key={option.value}
            title={option.label}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
