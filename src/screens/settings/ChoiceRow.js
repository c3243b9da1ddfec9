import {useState} from 'react';
import {Column, IconRow, OptionCard, Sheet} from '../../components';

/** A row that opens a sheet of `options`, each `{value, label}`. */
export function ChoiceRow({icon, title, options, value, onChange}) {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option) {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <IconRow
        icon={icon}
        title={title}
        value={options.find(option => option.value === value).label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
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
      )}
    </>
  );
}
