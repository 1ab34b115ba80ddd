import type { ReactElement } from 'react';

import { CategoryIcon, CheckRow, Icon, LockedRow, Panel, Row, Section } from '@/components';
import { useTranslation } from '@/locales';
import { CATEGORY_NAMES } from '@/theme';
import { toggleItem } from '@/utils/toggleItem';

import type { SectionProps } from './usePreferences';

const ICON_SIZE = 32;
const MUTABLE_CATEGORIES = CATEGORY_NAMES.filter((category) => category !== 'emergency');

export function CategorySection({
  preferences: { mutedCategories },
  isEntitled,
  onChange,
}: SectionProps & { isEntitled: boolean }): ReactElement {
  const { t } = useTranslation();
  if (!isEntitled) {
    return (
      <Section title={t('preferences.categories.title')}>
        <Panel>
          <LockedRow
            tier="ultimate"
            icon="filter-variant"
            label={t('preferences.categories.lockedLabel')}
            description={t('preferences.categories.lockedDescription')}
          />
        </Panel>
      </Section>
    );
  }
  return (
    <Section title={t('preferences.categories.title')} footer={t('preferences.categories.footer')}>
      <Panel>
        {MUTABLE_CATEGORIES.map((category) => (
          <CheckRow
            key={category}
            leading={<CategoryIcon category={category} size={ICON_SIZE} />}
            label={t(`common.category.${category}`)}
            checked={!mutedCategories.includes(category)}
            onChange={() => onChange({ mutedCategories: toggleItem(mutedCategories, category) })}
          />
        ))}
        <Row
          accessible
          leading={<CategoryIcon category="emergency" size={ICON_SIZE} />}
          label={t('common.category.emergency')}
          value={t('preferences.categories.alwaysOn')}
          trailing={<Icon name="lock-outline" size={24} color="control" />}
        />
      </Panel>
    </Section>
  );
}
