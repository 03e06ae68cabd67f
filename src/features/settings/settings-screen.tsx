import { LANGUAGE_SETTINGS, POSTURE_SETTINGS } from '@/domain/saved/settings';
import { FactList } from '@/ui/fact-list';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { useStores } from '../services/stores';
import { useVenues } from '../services/use-venues';
import { PrivacySwitch } from '../share/privacy-switch';
import { HeightFields } from './height-fields';
import { useSettings } from './use-settings';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common', 'services']);
  const { settings, update } = useSettings();
  const fault = useStores()?.fault;
  const venues = useVenues();
  const dataVersion = Math.max(0, ...venues.map((venue) => venue.dataVersion));

  return (
    <Screen tab title={t('common:tabs.settings')}>
      {fault && <Notice tone="caution" message={t(`services:fault.${fault}`)} />}

      <Section title={t('heights')}>
        <HeightFields heights={settings} onChange={update} />
      </Section>

      <Section title={t('posture')}>
        <Segmented
          label={t('posture')}
          options={POSTURE_SETTINGS.map((value) => ({
            value,
            label: value === 'auto' ? t('auto') : t(`common:posture.${value}`),
          }))}
          value={settings.posture}
          onChange={(posture) => update({ posture })}
        />
        <Text variant="caption" tone="inkSoft">
          {t('autoPosture')}
        </Text>
      </Section>

      <Section title={t('language')}>
        <Segmented
          label={t('language')}
          options={LANGUAGE_SETTINGS.map((value) => ({ value, label: t(value) }))}
          value={settings.language}
          onChange={(language) => update({ language })}
        />
      </Section>

      <Section title={t('sharing')}>
        <PrivacySwitch />
      </Section>

      <Section title={t('about')}>
        <Text>{t('common:disclaimer')}</Text>
        <Text>{t('common:independence')}</Text>
        <Text>{t('privacy')}</Text>
        <FactList
          facts={[
            { label: t('units'), value: t('metres') },
            { label: t('dataVersion'), value: t('data', { dataVersion, venues: venues.length }) },
            { label: t('appVersion'), value: Constants.expoConfig?.version ?? '' },
          ]}
        />
      </Section>
    </Screen>
  );
}
