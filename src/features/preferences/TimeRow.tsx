import { type ReactElement, useState } from 'react';

import { Button, type IconName, Sheet, ValueRow } from '@/components';
import { useTranslation } from '@/locales';
import { useServices } from '@/services';

interface TimeRowProps {
  icon: IconName;
  label: string;
  pickerTitle: string;
  /** "HH:mm" */
  value: string;
  onChange: (value: string) => void;
}

export function TimeRow({ icon, label, pickerTitle, value, onChange }: TimeRowProps): ReactElement {
  const { t, format } = useTranslation();
  const { timePicker } = useServices();
  const [draft, setDraft] = useState<string>();
  return (
    <>
      <ValueRow
        icon={icon}
        label={label}
        value={format.wallClockTime(value)}
        onPress={() =>
          timePicker.presentation === 'dialog' ? timePicker.open(value, onChange) : setDraft(value)
        }
      />
      {timePicker.presentation === 'inline' && draft && (
        <Sheet visible title={pickerTitle} onClose={() => setDraft(undefined)}>
          <timePicker.Wheel label={pickerTitle} value={draft} onChange={setDraft} />
          <Button
            label={t('common.done')}
            onPress={() => {
              setDraft(undefined);
              onChange(draft);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
