import type { ReactElement } from 'react';

import { Icon, Panel, Row, Section } from '@/components';
import { usePrivacyLink } from '@/features/welcome';
import { LANGUAGE_NAMES, useTranslation } from '@/locales';
import { selectAppearance, useAppSelector } from '@/store';

import { RouteRow } from './RouteRow';
import { ExportRow } from '../data/ExportRow';

export function SettingsSections(): ReactElement {
  const { t, language } = useTranslation();
  const openPrivacyPage = usePrivacyLink();
  const appearance = useAppSelector(selectAppearance);

  return (
    <>
      <Section title={t('account.sections.app')}>
        <Panel>
          <RouteRow
            route="/account/appearance"
            icon="theme-light-dark"
            label={t('settings.appearance.title')}
            value={t(`settings.appearance.${appearance}`)}
          />
          <RouteRow
            route="/account/language"
            icon="translate"
            label={t('settings.language.title')}
            value={LANGUAGE_NAMES[language]}
          />
        </Panel>
      </Section>

      <Section title={t('account.sections.security')}>
        <Panel>
          <RouteRow
            route="/account/password"
            icon="lock-outline"
            label={t('account.password.change')}
          />
          <RouteRow route="/account/devices" icon="cellphone" label={t('account.devices.link')} />
          <Row
            role="link"
            icon="shield-lock-outline"
            label={t('account.links.privacy')}
            trailing={<Icon name="open-in-new" size={20} />}
            onPress={openPrivacyPage}
          />
          <ExportRow />
          <RouteRow
            route="/account/delete"
            icon="trash-can-outline"
            label={t('account.deletion.title')}
            destructive
          />
        </Panel>
      </Section>
    </>
  );
}
