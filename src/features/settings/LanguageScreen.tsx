import type { ReactElement } from 'react';

import { CheckRow, Panel, Screen, Section } from '@/components';
import { LANGUAGE_NAMES, LANGUAGES, resolveLanguage, useTranslation } from '@/locales';
import { selectLanguageSetting, setLanguageSetting, useAppDispatch, useAppSelector } from '@/store';

export function LanguageScreen(): ReactElement {
  const { t, language: currentLanguage } = useTranslation();
  const dispatch = useAppDispatch();
  const setting = useAppSelector(selectLanguageSetting);
  return (
    <Screen title={t('settings.language.title')}>
      <Panel>
        <CheckRow
          role="radio"
          icon="cellphone-cog"
          label={t('settings.language.system')}
          description={LANGUAGE_NAMES[resolveLanguage('system')]}
          checked={setting === 'system'}
          onChange={() => dispatch(setLanguageSetting('system'))}
        />
      </Panel>
      <Section footer={t('settings.language.note')}>
        <Panel>
          {LANGUAGES.map((language) => (
            <CheckRow
              key={language}
              role="radio"
              label={LANGUAGE_NAMES[language]}
              value={
                language === currentLanguage ? undefined : t(`settings.language.names.${language}`)
              }
              accessibilityLanguage={language}
              checked={language === setting}
              onChange={() => dispatch(setLanguageSetting(language))}
            />
          ))}
        </Panel>
      </Section>
    </Screen>
  );
}
