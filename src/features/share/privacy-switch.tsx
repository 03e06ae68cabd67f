import { SwitchRow } from '@/ui/switch-row';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../settings/use-settings';

export function PrivacySwitch() {
  const { t } = useTranslation('share');
  const { settings, update } = useSettings();
  return (
    <SwitchRow
      label={t('areaOnly')}
      hint={t('areaOnlyHint')}
      value={settings.shareAreaOnly}
      onChange={(shareAreaOnly) => update({ shareAreaOnly })}
    />
  );
}
