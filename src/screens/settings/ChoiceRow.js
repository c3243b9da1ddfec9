import {useState} from 'react';
import {ChoiceSheet, IconRow} from '../../components';

/** A row that opens a sheet of `options`, each `{value, label}`. */
export function ChoiceRow({icon, title, options, value, onChange}) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconRow
        icon={icon}
        title={title}
        value={options.find(option => option.value === value).label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={title}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
