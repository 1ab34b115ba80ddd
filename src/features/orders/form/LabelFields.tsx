import { type ReactElement, useState } from 'react';

import type { Language, OrderOptions } from '@/api';
import { Panel, PickerSheet, SelectField, TextField } from '@/components';
import { LANGUAGE_NAMES, useTranslation } from '@/locales';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
  value: value as Language,
  label,
}));

interface LabelFieldsProps {
  options: OrderOptions;
  language: Language;
  onLanguageChange: (language: Language) => void;
}

export function LabelFields({
  options,
  language,
  onLanguageChange,
}: LabelFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Panel>
      <TextField
        isPublic
        name="label"
        label={t('orders.design.label')}
        placeholder={options.defaultLabel}
        limit={options.maxLabelLength}
        returnKeyType="done"
      />
      <SelectField
        label={t('orders.design.language')}
        text={LANGUAGE_NAMES[language]}
        onPress={() => setIsPickerOpen(true)}
      />
      <PickerSheet
        visible={isPickerOpen}
        title={t('orders.design.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={onLanguageChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </Panel>
  );
}
